// Shown to an account that has no profile yet.
import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentUser } from '../../store/session';
import { ProfileSetupForm } from '../../views/auth/ProfileSetupForm';

export function ProfileSetupScreen() {
  const user = useAppSelector(selectCurrentUser);
  return <Screen>{user && <ProfileSetupForm user={user} />}</Screen>;
}
