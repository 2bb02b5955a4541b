import { usePolledValue } from './usePolledValue';

export function SignInSection({ devTools, runAction }) {
  const { value: logins = [], error } = usePolledValue(devTools.fetchLogins);
  const { value: signInCode } = usePolledValue(devTools.fetchSignInCode);
  const deskIdentifier = logins.find((login) => login.email === signInCode?.email)?.deskIdentifier;

  function fillField(text) {
    runAction(() => devTools.fillAppField(text));
  }

  return (
    <section>
      <h2>Test logins</h2>
      <p>{error ? 'No answer from npm run dev. Is it running?' : 'Click a login, sign in, then click the code.'}</p>
      <div className="dev-logins">
        {logins.map((login) => (
          <button key={login.email} type="button" title={login.description} onClick={() => fillField(login.email)}>
            <strong>{login.displayName}</strong>
            <span>{login.email}</span>
            <span>{login.description}</span>
          </button>
        ))}
      </div>
      <div className="dev-row">
        <span>
          Latest sign-in code
          <small>{signInCode?.email ?? 'None sent yet'}</small>
        </span>
        <button type="button" className="dev-code" disabled={!signInCode} onClick={() => fillField(signInCode.code)}>
          {signInCode?.code ?? '······'}
        </button>
      </div>
      {deskIdentifier && (
        <div className="dev-row">
          <span>Desk identifier</span>
          <button type="button" onClick={() => fillField(deskIdentifier)}>
            {deskIdentifier}
          </button>
        </div>
      )}
    </section>
  );
}
