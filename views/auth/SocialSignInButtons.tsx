// "Continue with Apple" and "Continue with Google", for the providers that the server is configured for.
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { useState } from 'react';
import {
  useCreateSocialSessionMutation,
  useListIdentityProvidersQuery,
  useStartSignInAttemptMutation,
  type IdentityProviderId,
} from '../../api/generated';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/Notice';
import { useAppDispatch } from '../../store/hooks';
import { startSession } from '../../store/session';

const PROVIDER_BUTTONS = {
  apple: { label: 'Continue with Apple', icon: 'logo-apple' },
  google: { label: 'Continue with Google', icon: 'logo-google' },
} as const;

/** The errors with which Google and Apple report that the person declined. */
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

export function SocialSignInButtons() {
  const dispatch = useAppDispatch();
  const providers = useListIdentityProvidersQuery().data?.items ?? [];
  const [startSignInAttempt] = useStartSignInAttemptMutation();
  const [createSocialSession] = useCreateSocialSessionMutation();
  const [activeProvider, setActiveProvider] = useState<IdentityProviderId | null>(null);
  const [error, setError] = useState<unknown>();

  async function signInWith(provider: IdentityProviderId) {
    const returnUrl = makeRedirectUri({ path: 'signed-in' });
    const { authorizationUrl, state, nonce } = await startSignInAttempt({
      signInAttemptRequest: { provider, returnUrl },
    }).unwrap();
    // The server built the provider's URL; AuthRequest opens it, awaits the return and checks `state`.
    const request = new AuthRequest({ clientId: provider, redirectUri: returnUrl, state, usePKCE: false });
    const result = await request.promptAsync({}, { url: authorizationUrl });
    if (result.type === 'error' && !CANCELLATION_ERRORS.includes(result.params.error ?? '')) {
      throw new Error(`Provider ${provider} answered ${result.params.error}`);
    }
    if (result.type !== 'success') return;
    const socialCredentials = {
      provider,
      nonce,
      idToken: result.params.id_token ?? '',
      code: result.params.code,
    };
    dispatch(startSession(await createSocialSession({ socialCredentials }).unwrap()));
  }

  function startSignIn(provider: IdentityProviderId) {
    setError(undefined);
    setActiveProvider(provider);
    signInWith(provider)
      .catch(setError)
      .finally(() => setActiveProvider(null));
  }

  return (
    <>
      {providers.map((provider) => (
        <Button
          key={provider}
          {...PROVIDER_BUTTONS[provider]}
          variant="outline"
          isLoading={activeProvider === provider}
          disabled={activeProvider !== null}
          onPress={() => startSignIn(provider)}
        />
      ))}
      <ErrorNotice error={error} />
    </>
  );
}
