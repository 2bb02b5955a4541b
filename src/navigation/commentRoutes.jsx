import { CommentComposerScreen } from '@screens/App/Comments/CommentComposerScreen';
import { PhotoViewerScreen } from '@screens/App/Comments/PhotoViewerScreen';
import { FORM_SCREEN_OPTIONS, Stack } from './Stack';

export const commentRoutes = (
  <Stack.Group>
    <Stack.Screen name="CommentComposer" getComponent={() => CommentComposerScreen} options={FORM_SCREEN_OPTIONS} />
    {/* A horizontal swipe changes the photo, so it must not also close the screen. */}
    <Stack.Screen
      name="PhotoViewer"
      getComponent={() => PhotoViewerScreen}
      options={{ animation: 'fade', gestureEnabled: false }}
    />
  </Stack.Group>
);
