// Takes the emailed code and signs in as soon as it is complete.
import { useState } from 'react';
import { getErrorCode } from '../../api/errors';
import { useCreateSessionMutation, useRequestEmailCodeMutation } from '../../api/generated';
import { LIMITS } from '../../api/generatedLimits';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { ErrorNotice, Notice } from '../../components/Notice';
import { PageTitle } from '../../components/PageTitle';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { useCountdown } from '../../hooks/useCountdown';
import type { AuthScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { startSession } from '../../store/session';
import { CodeInput } from '../../views/auth/CodeInput';

export function VerifyCodeScreen({ route }: AuthScreenProps<'VerifyCode'>) {
  const { email, resendAfterSeconds } = route.params;
  const dispatch = useAppDispatch();
  const [code, setCode] = useState('');
  const { remainingSeconds, startCountdown } = useCountdown(resendAfterSeconds);
  const [createSession, verification] = useCreateSessionMutation();
  const [requestEmailCode, resend] = useRequestEmailCodeMutation();
  const isCodeRefused = getErrorCode(verification.error)?.startsWith('code_') ?? false;

  async function verifyCode(completeCode: string) {
    resend.reset();
    const { data: session, error } = await createSession({ emailCredentials: { email, code: completeCode } });
    if (session) dispatch(startSession(session));
    if (getErrorCode(error) === 'code_incorrect') setCode('');
  }

  function changeCode(nextCode: string) {
    if (nextCode === code) return;
    setCode(nextCode);
    verification.reset();
    if (nextCode.length === LIMITS.signInCodeLength) void verifyCode(nextCode);
  }

  async function resendCode() {
    const { data: receipt } = await requestEmailCode({ emailCodeRequest: { email } });
    if (!receipt) return;
    startCountdown(receipt.resendAfterSeconds);
    setCode('');
    verification.reset();
  }

  return (
    <Screen>
      <StackHeader />
      <ScrollBody>
        <PageTitle
          title="Check your email"
          subtitle={`Enter the ${LIMITS.signInCodeLength}-digit code we sent to ${email}.`}
        />
        <CodeInput value={code} onChange={changeCode} hasError={isCodeRefused} />
        <ErrorNotice error={resend.error ?? verification.error} />
        {resend.isSuccess && (
          <Notice tone="success" icon="mail-outline" message="A new code is on its way." />
        )}
        {remainingSeconds > 0 ? (
          <Text variant="label" secondary centered paddingVertical="$md">
            You can ask for a new code in {remainingSeconds} s
          </Text>
        ) : (
          <Button
            label="Send a new code"
            variant="link"
            isLoading={resend.isLoading}
            onPress={() => void resendCode()}
          />
        )}
      </ScrollBody>
      <Footer>
        <Button
          label="Sign in"
          disabled={code.length < LIMITS.signInCodeLength}
          isLoading={verification.isLoading}
          onPress={() => void verifyCode(code)}
        />
      </Footer>
    </Screen>
  );
}
