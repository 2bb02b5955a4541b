import { Stack } from './Stack';

export const signOffRoutes = <Stack.Group />;
