import { Stack } from './Stack';

export const commentRoutes = <Stack.Group />;
