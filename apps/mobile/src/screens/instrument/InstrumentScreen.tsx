// The sheet that shows the score for another instrument, or puts right a wrongly chosen one.
import { changeInstrument, correctInstrument } from '@shafu/notation/edit';
import { CONCERT_INSTRUMENT, INSTRUMENTS, type Instrument } from '@shafu/notation/model';
import { useState, type ReactElement } from 'react';
import { NothingHere, Row, searched, SearchField, Section, Sheet, SwitchRow } from '../../components/common';
import { SearchIcon } from '../../components/icons';
import { useIsFirstFrame } from '../../hooks/useIsFirstFrame';
import { useStateAtOpening } from '../../hooks/useStateAtOpening';
import { applyEdit } from '../../stores/editor';
import { selectedPassage } from '../../stores/editor/selecting';
import { goTo } from '../../stores/routing';
import { updateSettings } from '../../stores/settings';
import { instrument as words } from '../../strings/instrument';
import { searchableNames, transpositionInWords } from '../../strings/music';

const AT_FIRST = 8;

type Family = keyof typeof words.families;

function familyOf(instrument: Instrument): Family {
  if (instrument === CONCERT_INSTRUMENT) return 'concert';
  const [kind] = instrument.musicXmlSound.split('.');
  if (kind === 'wind' || kind === 'brass') return kind;
  return kind === 'strings' || kind === 'pluck' ? 'strings' : 'percussion';
}

export function InstrumentScreen(): ReactElement {
  const currentId = useStateAtOpening()?.score.instrumentId;
  const [query, setQuery] = useState('');
  const [correcting, setCorrecting] = useState(false);
  const found = searched(INSTRUMENTS, query, searchableNames).slice(
    0,
    useIsFirstFrame() ? AT_FIRST : undefined,
  );
  const families = [...new Set(found.map(familyOf))];

  function pick(id: string): void {
    const change = correcting ? correctInstrument : changeInstrument;
    if (!applyEdit((state) => ({ ...change(state, id), passage: selectedPassage() }))) return;
    updateSettings({ lastInstrumentId: id });
    goTo('Editor');
  }

  return (
    <Sheet
      title={words.title}
      top={<SearchField label={words.search} value={query} onChange={setQuery} testID="instrument-search" />}
    >
      <Section footer={correcting ? words.keepsNotation : words.keepsSound}>
        <Row
          title={words.current}
          value={INSTRUMENTS.find(({ id }) => id === currentId)?.nameJa ?? words.unknown}
        />
        <SwitchRow
          title={words.correct}
          subtitle={words.correctDetail}
          value={correcting}
          onChange={setCorrecting}
          testID="instrument-correct"
        />
      </Section>
      {families.map((family) => (
        <Section key={family} title={words.families[family]}>
          {found
            .filter((instrument) => familyOf(instrument) === family)
            .map((instrument) => (
              <Row
                key={instrument.id}
                title={instrument.nameJa}
                subtitle={transpositionInWords(instrument)}
                checked={instrument.id === currentId}
                onPress={() => pick(instrument.id)}
                testID={`instrument-${instrument.id}`}
              />
            ))}
        </Section>
      ))}
      {found.length === 0 && (
        <NothingHere icon={SearchIcon} title={words.noMatchTitle} message={words.noMatchMessage} />
      )}
    </Sheet>
  );
}
