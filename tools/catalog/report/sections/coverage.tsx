import { mdiMapOutline } from '@mdi/js';
import { groupBy, meanBy, sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import type { Category } from '@/lib/catalog/categories';
import type { Resource } from '@/lib/catalog/types';
import { DEFAULT_RADIUS_MILES } from '@/lib/geo/radius';
import { getStateName } from '@/lib/geo/states';
import type { ZipRecord } from '@/lib/geo/types';
import { listZipRecords } from '@/lib/geo/zipTable';

import { createCoverageTest } from '../../build/zipCoverage';
import { formatCount } from '../../text';
import {
  type Dot,
  DOT_SPACING,
  formatDotPath,
  formatStateBordersPath,
  groupIntoDots,
  MAP_HEIGHT,
  MAP_WIDTH,
} from '../dotMap';
import type { ReportData, ReportSection } from '../types';

const LISTED_STATE_COUNT = 3;

/** The small territories would fill every list of the least covered. */
const MIN_RANKED_ZIP_COUNT = 50;

interface CoverageMapProps {
  category: Category;
  resources: Resource[];
  zipRecords: ZipRecord[];
  dots: Dot<ZipRecord>[];
}

/** Names the states in which the smallest share of ZIP codes is among `coveredZips`. */
function describeGaps(
  zipRecords: ZipRecord[],
  coveredZips: Set<ZipRecord>,
): string {
  const states = Object.entries(groupBy(zipRecords, ({ state }) => state))
    .filter(([, zips]) => zips.length >= MIN_RANKED_ZIP_COUNT)
    .map(([state, zips]) => ({
      name: getStateName(state),
      share: meanBy(zips, (zip) => Number(coveredZips.has(zip))),
    }));
  const names = sortBy(states, ['share'])
    .slice(0, LISTED_STATE_COUNT)
    .map(({ name }) => name);
  return `Least covered: ${names.join(', ')}`;
}

function DotLayer({ dots }: { dots: Dot<ZipRecord>[] }): ReactNode {
  return (
    <path
      className="dots"
      d={formatDotPath(dots)}
      strokeDasharray={`0 ${DOT_SPACING}`}
    />
  );
}

function CoverageMap({
  category,
  resources,
  zipRecords,
  dots,
}: CoverageMapProps): ReactNode {
  const coveredZips = new Set(zipRecords.filter(createCoverageTest(resources)));
  const coveredDots = dots.filter(
    ({ points }) =>
      points.filter((zip) => coveredZips.has(zip)).length >= points.length / 2,
  );
  const percent = Math.floor((100 * coveredZips.size) / zipRecords.length);
  return (
    <figure>
      <figcaption>
        <span>
          <b>{category.label.en}</b>
          <small>{formatCount(resources.length, 'resource')}</small>
        </span>
        <strong>{`${percent}%`}</strong>
      </figcaption>
      <svg
        viewBox={`0 0 ${MAP_WIDTH} ${MAP_HEIGHT}`}
        role="img"
        aria-label={`Map: ${category.label.en} covers ${percent}% of ZIP codes`}
        color={category.color}
      >
        <use href="#all-dots" />
        <g className="covered">
          <DotLayer dots={coveredDots} />
        </g>
        <use href="#state-borders" />
      </svg>
      <small>{describeGaps(zipRecords, coveredZips)}</small>
    </figure>
  );
}

export function createCoverageSection({ feed }: ReportData): ReportSection {
  const zipRecords = listZipRecords();
  const dots = groupIntoDots(zipRecords);
  return {
    title: 'Coverage',
    iconPath: mdiMapOutline,
    content: (
      <>
        <p>
          {`A colored dot has help within ${DEFAULT_RADIUS_MILES} miles, and a gray one does not. The percentage counts ZIP codes, those of the territories too. Hotlines and websites do not count.`}
        </p>
        <svg className="definitions" aria-hidden>
          <defs>
            <g id="all-dots">
              <DotLayer dots={dots} />
            </g>
            <path id="state-borders" d={formatStateBordersPath()} />
          </defs>
        </svg>
        <div className="maps">
          {feed.categories.map((category) => (
            <CoverageMap
              key={category.id}
              category={category}
              resources={feed.resources.filter(({ categoryIds }) =>
                categoryIds.includes(category.id),
              )}
              zipRecords={zipRecords}
              dots={dots}
            />
          ))}
        </div>
      </>
    ),
  };
}
