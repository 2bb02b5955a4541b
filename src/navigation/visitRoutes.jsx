import { Stack } from './Stack';

export const visitRoutes = <Stack.Group />;
