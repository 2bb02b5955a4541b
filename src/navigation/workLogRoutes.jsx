import { Stack } from './Stack';

export const workLogRoutes = <Stack.Group />;
