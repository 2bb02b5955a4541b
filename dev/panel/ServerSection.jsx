export function ServerSection({ devTools, runAction }) {
  return (
    <section>
      <h2>Links and session</h2>
      <div className="dev-buttons">
        <button type="button" onClick={() => runAction(() => devTools.openSampleLink('tickets'))}>
          Open a ticket link
        </button>
        <button type="button" onClick={() => runAction(() => devTools.openSampleLink('visits'))}>
          Open a visit link
        </button>
        <button type="button" onClick={() => runAction(devTools.expireSession)}>
          Expire session
        </button>
      </div>
    </section>
  );
}
