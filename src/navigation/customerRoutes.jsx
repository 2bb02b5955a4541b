import { Stack } from './Stack';

export const customerRoutes = <Stack.Group />;
