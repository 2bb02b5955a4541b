import { useNavigation, usePreventRemove } from '@react-navigation/native';
import debounce from 'lodash.debounce';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { boolean, object } from 'yup';
import { isDraftEmpty } from '@calculations/commentDraft';
import { useServices } from '@context/ServicesContext';
import { createTextSchema } from '@formatters/input/inputSchemas';
import { showToast } from '@hooks/actions/toast';
import { useAction } from '@hooks/actions/useAction';
import { useForm } from '@hooks/forms/useForm';
import { useDraftCommands } from '@hooks/records/useCommentDraft';
import { LIMITS } from '@waydesk/domain';

const AUTOSAVE_DELAY_MS = 300;
const MAX_AUTOSAVE_DELAY_MS = 2000;

const commentSchema = object({
  body: createTextSchema({ ...LIMITS.commentBody, requiredKey: 'comments:composer.bodyRequired' }),
  internal: boolean(),
});

/** The composer's form, kept in storage while it changes, and the three ways to leave: post, keep and discard. */
export function useCommentComposer({ storedDraft, isPublicByDefault }) {
  const { t } = useTranslation('comments');
  const navigation = useNavigation();
  const { saveText, postDraft, discardDraft } = useDraftCommands();
  const [initialDraft] = useState(storedDraft);
  const [blockedAction, setBlockedAction] = useState(null);
  const isFinishedRef = useRef(false);
  const form = useForm({
    initialValues: getInitialValues(initialDraft, isPublicByDefault),
    validationSchema: commentSchema,
    onSubmit: postComment,
  });
  const draft = { ...initialDraft, ...form.values, photos: storedDraft.photos };
  const autosave = useAutosave(initialDraft, form.values, isFinishedRef);

  async function runFinalCommand(command) {
    autosave.flush();
    await command();
    autosave.cancel();
    isFinishedRef.current = true;
  }

  async function postComment(values) {
    await runFinalCommand(() => postDraft(draft, values));
    // A ticket opens on its thread. A visit lists its comments last, out of view.
    if (draft.parent.visitId) showToast({ message: t('composer.saved') });
    navigation.goBack();
  }

  async function runCommandAndLeave(command) {
    await runFinalCommand(command);
    navigation.dispatch(blockedAction);
  }

  const keepAction = useAction(() => runCommandAndLeave(() => saveText(draft, form.values)));
  const discarding = useAction(() => runCommandAndLeave(() => discardDraft(draft)));

  usePreventRemove(!isDraftEmpty(draft), ({ data }) => {
    if (isFinishedRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  return {
    form,
    draft,
    isLeaveRequested: blockedAction !== null,
    cancelLeave: () => setBlockedAction(null),
    keepAndLeave: keepAction.runAction,
    discardAndLeave: discarding.runAction,
  };
}

function useAutosave(draft, values, isFinishedRef) {
  const { appLifecycle, logger } = useServices();
  const { saveText } = useDraftCommands();
  const initialValuesRef = useRef(values);
  const autosave = useMemo(() => {
    async function saveLatestText(text) {
      try {
        await saveText(draft, text);
      } catch (error) {
        // The next autosave repeats it. Posting and keeping the draft report their own failure.
        logger.warn('autosaving a comment draft failed', error);
      }
    }
    return debounce(saveLatestText, AUTOSAVE_DELAY_MS, { maxWait: MAX_AUTOSAVE_DELAY_MS });
  }, [draft, logger, saveText]);

  useEffect(() => {
    if (values !== initialValuesRef.current && !isFinishedRef.current) autosave(values);
  }, [autosave, isFinishedRef, values]);

  useEffect(() => {
    const unsubscribe = appLifecycle.subscribe(() => autosave.flush());
    return () => {
      unsubscribe();
      autosave.flush();
    };
  }, [appLifecycle, autosave]);

  return autosave;
}

/** A resumed draft keeps its visibility, so that internal text never turns public unasked. */
function getInitialValues(draft, isPublicByDefault) {
  return { body: draft.body, internal: isDraftEmpty(draft) ? !isPublicByDefault : draft.internal };
}
