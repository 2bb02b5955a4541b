export function ServerSection({ devTools, runAction }) {
  return (
    <section>
      <h2>Push messages and session</h2>
      <div className="dev-buttons">
        <button type="button" onClick={() => runAction(() => devTools.emitAssignment('ticket'))}>
          Push a ticket
        </button>
        <button type="button" onClick={() => runAction(() => devTools.emitAssignment('visit'))}>
          Push a visit
        </button>
        <button type="button" onClick={() => runAction(devTools.expireSession)}>
          Expire session
        </button>
      </div>
    </section>
  );
}
