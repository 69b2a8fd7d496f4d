import { formatPhone, limits, plainTyping } from '@moving-quotes/core';
import { Redirect } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout';
import { Button, CodeInput, Intro } from '@/components/ui';
import { useWrite } from '@/hooks/forms/useWrite';
import { useProblemText } from '@/i18n/useProblemText';
import {
  attemptAdvanced,
  signedIn,
  useStartPhoneSignInMutation,
  useStoreDispatch,
  useStoreSelector,
  useVerifyPhoneSignInMutation,
} from '@/store';
import { isTransient, type ErrorCode } from '@/utils/apiError';
import { showToast } from '@/utils/toast';

const RESEND_SECONDS = 30;

function ResendButton({ phone }: { phone: string }): ReactElement {
  const { t } = useTranslation();
  const [seconds, setSeconds] = useState(RESEND_SECONDS);
  const resend = useWrite(useStartPhoneSignInMutation(), {
    onDone() {
      setSeconds(RESEND_SECONDS);
      showToast({ tone: 'success', message: t('auth.resent') });
    },
  });

  useEffect(() => {
    if (seconds === 0) return;
    const timer = setTimeout(() => setSeconds(seconds - 1), 1000);
    return (): void => clearTimeout(timer);
  }, [seconds]);

  return (
    <Button
      variant="plain"
      label={seconds > 0 ? t('auth.resendIn', { seconds }) : t('auth.resend')}
      disabled={seconds > 0}
      write={resend}
      onPress={() => resend.run({ body: { phone } })}
    />
  );
}

function CodeEntry({ phone, linkToken }: { phone: string; linkToken?: string }): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const dispatch = useStoreDispatch();
  const [code, setCode] = useState('');
  const [refusal, setRefusal] = useState<ErrorCode>();
  const verify = useWrite(useVerifyPhoneSignInMutation(), {
    onDone: (session) => dispatch(signedIn(session)),
    onFailed(failure) {
      if (isTransient(failure)) return false;
      // A lapsed social sign-in must not keep the number from signing in by itself.
      if (failure.code === 'social_token_refused')
        dispatch(attemptAdvanced({ linkToken: undefined }));
      setRefusal(failure.code);
      setCode('');
      return true;
    },
  });

  function submit(digits: string): void {
    verify.run({ body: { phone, code: digits, linkToken } });
  }

  function type(typed: string): void {
    const digits = plainTyping(typed).replace(/\D/g, '').slice(0, limits.codeDigits);
    setCode(digits);
    setRefusal(undefined);
    if (digits.length === limits.codeDigits) submit(digits);
  }

  return (
    <Screen
      title={t('auth.signIn')}
      back="/sign-in"
      footer={
        <Button
          label={t('auth.verify')}
          write={verify}
          disabled={code.length < limits.codeDigits}
          onPress={() => submit(code)}
        />
      }
    >
      <Intro
        title={t('auth.codeTitle')}
        detail={t('auth.codeDetail', { phone: formatPhone(phone), minutes: limits.codeMinutes })}
      />
      <CodeInput
        label={t('auth.code')}
        length={limits.codeDigits}
        value={code}
        onChange={type}
        error={problemText(refusal)}
      />
      <ResendButton phone={phone} />
    </Screen>
  );
}

export default function Code(): ReactElement | null {
  const { attempt, current } = useStoreSelector((state) => state.session);
  if (current) return null;
  return attempt.phone ? (
    <CodeEntry phone={attempt.phone} linkToken={attempt.linkToken} />
  ) : (
    <Redirect href="/sign-in" />
  );
}
