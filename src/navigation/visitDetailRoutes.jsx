import { Stack } from './Stack';

export const visitDetailRoutes = <Stack.Group />;
