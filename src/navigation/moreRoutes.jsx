import { Stack } from './Stack';

export const moreRoutes = <Stack.Group />;
