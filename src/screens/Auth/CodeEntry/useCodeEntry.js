import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@context/ServicesContext';
import { useSession } from '@context/SessionContext';
import { parseSignInCode } from '@formatters/input/signInCodeInput';
import { showToast } from '@hooks/actions/toast';
import { useAction } from '@hooks/actions/useAction';
import { LONG_SIGN_IN_CODE } from '@waydesk/domain';

/** Holds the code for `email`, and verifies it as soon as it is complete. */
export function useCodeEntry({ email, codeLength: requestedCodeLength }) {
  const { t } = useTranslation('auth');
  const { logger } = useServices();
  const { requestSignInCode, verifySignInCode } = useSession();
  const [codeLength, setCodeLength] = useState(requestedCodeLength);
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);
  const [isMalformed, setIsMalformed] = useState(false);
  const verification = useAction(verifyCode);

  async function verifyCode(completeCode) {
    setError(null);
    try {
      await verifySignInCode({ email, code: completeCode });
    } catch (verificationError) {
      logger.warn('verifying the sign-in code failed', verificationError);
      setError(verificationError);
      // After any other failure the same code may still work.
      if (getCodeRefusal(verificationError)) setCode('');
    }
  }

  function changeText(text) {
    if (verification.isRunning) return;
    const nextCode = parseSignInCode(text, code, codeLength);
    setError(null);
    setIsMalformed(nextCode === null);
    if (nextCode === null) return;
    setCode(nextCode);
    // A stranger's request can mail a long code after this screen has asked for a short one.
    if (nextCode.length > codeLength) setCodeLength(nextCode.length);
    if (nextCode.length >= codeLength) verification.runAction(nextCode);
  }

  function submitCode() {
    const isComplete = code.length === codeLength;
    setIsMalformed(!isComplete);
    if (isComplete) verification.runAction(code);
  }

  async function resendCode() {
    const { codeLength: nextCodeLength } = await requestSignInCode(email);
    setCodeLength(nextCodeLength);
    setCode('');
    setError(null);
    setIsMalformed(false);
    showToast({ message: t(nextCodeLength === LONG_SIGN_IN_CODE.length ? 'code.resentLong' : 'code.resent') });
  }

  return {
    code,
    codeLength,
    error,
    refusal: error && getCodeRefusal(error),
    isMalformed,
    isVerifying: verification.isRunning,
    changeText,
    submitCode,
    resendCode,
  };
}

/** @returns {'incorrect'|'expired'|'attempts_exhausted'|'rate_limited'|null} null if the code was not the cause */
function getCodeRefusal({ code, details }) {
  if (code === 'rate_limited') return code;
  return code === 'invalid_code' ? (details.reason ?? 'incorrect') : null;
}
