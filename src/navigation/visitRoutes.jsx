import { VisitEditScreen } from '@screens/App/Visits/VisitEdit/VisitEditScreen';

import { FORM_SCREEN_OPTIONS, Stack } from './Stack';

export const visitRoutes = (
  <Stack.Group>
    <Stack.Screen name="VisitEdit" component={VisitEditScreen} options={FORM_SCREEN_OPTIONS} />
  </Stack.Group>
);
