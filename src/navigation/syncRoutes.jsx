import { Stack } from './Stack';

export const syncRoutes = <Stack.Group />;
