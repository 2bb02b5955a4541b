import { DayChangesScreen } from '@screens/App/Visits/DayChanges/DayChangesScreen';
import { MemberVisitsScreen } from '@screens/App/Visits/MemberVisitsScreen';
import { MoveWorkScreen } from '@screens/App/Visits/MoveWork/MoveWorkScreen';
import { TicketsToScheduleScreen } from '@screens/App/Visits/TicketsToSchedule/TicketsToScheduleScreen';
import { VisitDetailScreen } from '@screens/App/Visits/VisitDetail/VisitDetailScreen';
import { VisitMapScreen } from '@screens/App/Visits/VisitDetail/VisitMapScreen';
import { VisitEditScreen } from '@screens/App/Visits/VisitEdit/VisitEditScreen';
import { FORM_SCREEN_OPTIONS, Stack } from './Stack';

export const visitRoutes = (
  <Stack.Group>
    <Stack.Screen name="VisitEdit" component={VisitEditScreen} options={FORM_SCREEN_OPTIONS} />
    <Stack.Screen name="MoveWork" component={MoveWorkScreen} options={FORM_SCREEN_OPTIONS} />
    <Stack.Screen name="VisitDetail" component={VisitDetailScreen} getId={({ params }) => params.visitId} />
    {/* On iOS 26 the back gesture covers the whole screen and would take the week strip's swipe. */}
    <Stack.Screen name="MemberVisits" component={MemberVisitsScreen} options={{ fullScreenGestureEnabled: false }} />
    {/* On iOS 26 the back gesture covers the whole screen and would take every drag from the map. */}
    <Stack.Screen name="VisitMap" component={VisitMapScreen} options={{ fullScreenGestureEnabled: false }} />
    <Stack.Screen name="DayChanges" component={DayChangesScreen} />
    <Stack.Screen name="TicketsToSchedule" component={TicketsToScheduleScreen} />
  </Stack.Group>
);
