import { Stack } from './Stack';

export const ticketRoutes = <Stack.Group />;
