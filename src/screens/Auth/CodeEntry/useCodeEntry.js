import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@context/SessionContext';
import { parseSignInCode, SIGN_IN_CODE_LENGTH } from '@formatters/signInCodeInput';
import { showToast } from '@hooks/toast';
import { useAction } from '@hooks/useAction';

/** Holds the code for `email`, and verifies it as soon as it is complete. */
export function useCodeEntry(email) {
  const { t } = useTranslation('auth');
  const { requestSignInCode, verifySignInCode } = useSession();
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);
  const [isMalformed, setIsMalformed] = useState(false);
  const verification = useAction(verifyCode);

  async function verifyCode(completeCode) {
    setError(null);
    try {
      await verifySignInCode({ email, code: completeCode });
    } catch (verificationError) {
      setError(verificationError);
      // After any other failure the same code may still work.
      if (verificationError.code === 'invalid_code') setCode('');
    }
  }

  function changeText(text) {
    if (verification.isRunning) return;
    const nextCode = parseSignInCode(text, code);
    setError(null);
    setIsMalformed(nextCode === null);
    if (nextCode === null) return;
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) verification.run(nextCode);
  }

  function submitCode() {
    const isComplete = code.length === SIGN_IN_CODE_LENGTH;
    setIsMalformed(!isComplete);
    if (isComplete) verification.run(code);
  }

  async function resendCode() {
    await requestSignInCode(email);
    setCode('');
    setError(null);
    setIsMalformed(false);
    showToast({ message: t('code.resent') });
  }

  return { code, error, isMalformed, isVerifying: verification.isRunning, changeText, submitCode, resendCode };
}
