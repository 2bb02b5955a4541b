import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useWorkspace } from '@context/WorkspaceContext';
import { subscribeToCreations } from '@repositories/recordCreations';

/**
 * Lets a list show the record that is added through it. `openForm(params)` opens `formRouteName`, and `onAdd(record)` runs if
 * the form saves. `justAddedId` lasts until the user has seen the list and left it again; `lastAddedId` stays.
 */
export function useAddedRecord({ resource, formRouteName, onAdd }) {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const [lastAddedId, setLastAddedId] = useState(null);
  const [justAddedId, setJustAddedId] = useState(null);

  const handleCreation = useEffectEvent((record) => {
    setLastAddedId(record.id);
    setJustAddedId(record.id);
    onAdd(record);
  });

  useEffect(() => {
    if (isFormOpen) return subscribeToCreations(workspace, resource, (record) => handleCreation(record));
  }, [isFormOpen, workspace, resource]);

  useFocusEffect(
    useCallback(() => {
      setIsFormOpen(false);
      return () => setJustAddedId(null);
    }, []),
  );

  const openForm = useCallback(
    (params) => {
      setIsFormOpen(true);
      navigation.navigate(formRouteName, params);
    },
    [navigation, formRouteName],
  );

  return { justAddedId, lastAddedId, openForm };
}
