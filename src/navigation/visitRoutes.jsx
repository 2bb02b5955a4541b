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
    <Stack.Screen name="VisitEdit" getComponent={() => VisitEditScreen} options={FORM_SCREEN_OPTIONS} />
    <Stack.Screen name="MoveWork" getComponent={() => MoveWorkScreen} options={FORM_SCREEN_OPTIONS} />
    <Stack.Screen name="VisitDetail" getComponent={() => VisitDetailScreen} getId={({ params }) => params.visitId} />
    {/* On iOS 26 the back gesture covers the whole screen and would take the week strip's swipe. */}
    <Stack.Screen
      name="MemberVisits"
      getComponent={() => MemberVisitsScreen}
      options={{ fullScreenGestureEnabled: false }}
    />
    {/* On iOS 26 the back gesture covers the whole screen and would take every drag from the map. */}
    <Stack.Screen name="VisitMap" getComponent={() => VisitMapScreen} options={{ fullScreenGestureEnabled: false }} />
    <Stack.Screen name="DayChanges" getComponent={() => DayChangesScreen} />
    <Stack.Screen name="TicketsToSchedule" getComponent={() => TicketsToScheduleScreen} />
  </Stack.Group>
);
