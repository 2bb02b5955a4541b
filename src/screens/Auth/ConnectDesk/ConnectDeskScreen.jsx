import { useSession } from '@context/SessionContext';
import { DeskConfirmation } from './DeskConfirmation';
import { DeskForm } from './DeskForm';
import { RemovalNotice } from './RemovalNotice';

export function ConnectDeskScreen() {
  const { desk, removedDesk } = useSession();

  if (desk) return <DeskConfirmation desk={desk} />;
  if (removedDesk) return <RemovalNotice desk={removedDesk} />;
  return <DeskForm />;
}
