import { useState } from 'react';
import { useStore } from 'zustand';

import { messageFor } from '../../utils/errors';
import { countOf } from '../../utils/text';
import { servedLists } from '../samples/sampleLists';
import Toggle from './Toggle';

export default function SampleLinks({ phone }) {
  const isSourceGrown = useStore(phone.store, (state) => state.isSourceGrown);
  const [note, setNote] = useState('Your own link works too: paste it into the app with the keyboard.');

  function handleCopy({ shortUrl }) {
    phone.store.setState({ clipboard: shortUrl });
    setNote("On the phone's clipboard. In the app, tap + and then Paste.");
  }

  async function importNow({ shortUrl }) {
    const { importer } = await phone.open();
    const { draft, existing } = await importer.preview(shortUrl);
    return (await (existing ? importer.refresh(existing) : importer.confirm(draft))).message;
  }

  return (
    <section className="sim-tall">
      <h2>Sample lists</h2>
      {servedLists(isSourceGrown).map((list) => (
        <div key={list.id} className="sim-row">
          <span className="sim-grow">
            <b>{list.name}</b> · {countOf(list.places.length, 'place')}
            <small>{list.shortUrl.replace('https://', '')}</small>
          </span>
          <button type="button" aria-label={`Copy link to ${list.name}`} onClick={() => handleCopy(list)}>
            Copy
          </button>
          <button
            type="button"
            aria-label={`Import ${list.name}`}
            onClick={() => importNow(list).catch(messageFor).then(setNote)}
          >
            Import
          </button>
        </div>
      ))}
      <Toggle
        label="Grow the first source to 10 places"
        isOn={isSourceGrown}
        onChange={(isOn) => phone.set({ isSourceGrown: isOn })}
      />
      <small aria-live="polite">{note}</small>
    </section>
  );
}
