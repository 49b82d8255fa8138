import {type ReactElement, useState} from 'react';

import {createExamplePoint} from '../../domain/scouting/examplePoint';
import {PointDiagram} from './PointDiagram';

/** An illustration for empty states. */
export function ExampleDiagram({width}: {width: number}): ReactElement {
  const [example] = useState(createExamplePoint);
  return <PointDiagram {...example} width={width} />;
}
