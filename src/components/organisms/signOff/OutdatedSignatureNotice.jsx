import { useNavigation } from '@react-navigation/native';
import { useOutdatedSignature } from '@hooks/records/useSignatures';
import { OutdatedSignatureCard } from './OutdatedSignatureCard';

/** How a ticket's work differs from what its current signature confirms. Renders nothing while the two agree. */
export function OutdatedSignatureNotice({ ticketId }) {
  const navigation = useNavigation();
  const { data: outdatedSignature } = useOutdatedSignature(ticketId);
  if (!outdatedSignature) return null;

  return (
    <OutdatedSignatureCard {...outdatedSignature} onSignAgain={() => navigation.navigate('SignOff', { ticketId })} />
  );
}
