import type { ReactElement } from 'react';
import type { SectionView } from '../../../common/sharing/frameView';
import { ReadoutValue } from '../live/ReadoutValue';
import { Grid } from '../ui/Grid';
import { ReadoutPanel } from '../ui/ReadoutPanel';
import { Section } from '../ui/Section';
import { StatusLine } from '../ui/StatusLine';
import { SharedTile } from './SharedTile';

interface SharedSectionProps {
  section: SectionView;
  isFrameStale: boolean;
}

export function SharedSection({ section, isFrameStale }: SharedSectionProps): ReactElement {
  const { title, readout, tiles } = section;
  const steadyState = isFrameStale ? null : readout?.steadyState;

  return (
    <>
      {title ? <Section title={title} /> : null}
      {readout && (
        <ReadoutPanel>
          <Grid>
            {readout.values.map((value) => (
              <ReadoutValue key={value.label} {...value} isStale={isFrameStale} />
            ))}
          </Grid>
          {steadyState && (
            <StatusLine
              icon={steadyState.isSteadyState ? 'check-circle' : 'timer-sand'}
              color={steadyState.isSteadyState ? 'readoutSuccess' : 'readoutWarning'}
              text={steadyState.text}
            />
          )}
        </ReadoutPanel>
      )}
      <Grid>
        {tiles.map((tile) => (
          <SharedTile key={tile.slot} tile={tile} isFrameStale={isFrameStale} />
        ))}
      </Grid>
    </>
  );
}
