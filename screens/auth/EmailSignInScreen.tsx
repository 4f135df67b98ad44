// Asks for an email address and sends a one-time code to it.
import { useForm } from 'react-hook-form';
import { getErrorCode } from '../../api/errors';
import { useRequestEmailCodeMutation } from '../../api/generated';
import { LIMITS } from '../../api/generatedLimits';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { FormTextField } from '../../components/FormTextField';
import { ErrorNotice } from '../../components/Notice';
import { PageTitle } from '../../components/PageTitle';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StackHeader } from '../../components/StackHeader';
import type { AuthScreenProps } from '../../navigation/types';

const INVALID_EMAIL_MESSAGE = 'Enter an email address, like name@example.com.';

export function EmailSignInScreen({ navigation }: AuthScreenProps<'EmailSignIn'>) {
  const { control, handleSubmit, setError } = useForm({ defaultValues: { email: '' } });
  const [requestEmailCode, { error, isLoading }] = useRequestEmailCodeMutation();

  const sendCode = handleSubmit(async (values) => {
    const email = values.email.trim();
    const result = await requestEmailCode({ emailCodeRequest: { email } });
    if (result.data) navigation.navigate('VerifyCode', { email, ...result.data });
    if (getErrorCode(result.error) === 'validation_failed')
      setError('email', { message: INVALID_EMAIL_MESSAGE });
  });

  return (
    <Screen>
      <StackHeader />
      <ScrollBody>
        <PageTitle title="What’s your email?" subtitle="We’ll send you a code. No password needed." />
        <FormTextField
          control={control}
          name="email"
          rules={{ required: INVALID_EMAIL_MESSAGE }}
          label="Email"
          placeholder="name@example.com"
          hint="Other collectors never see it."
          maxLength={LIMITS.emailLength}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="email"
          keyboardType="email-address"
          returnKeyType="send"
          onSubmitEditing={() => void sendCode()}
        />
        {getErrorCode(error) !== 'validation_failed' && <ErrorNotice error={error} onRetry={sendCode} />}
      </ScrollBody>
      <Footer>
        <Button label="Send code" isLoading={isLoading} onPress={() => void sendCode()} />
      </Footer>
    </Screen>
  );
}
