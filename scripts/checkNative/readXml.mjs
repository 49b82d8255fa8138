import {readFileSync} from 'node:fs';

/** Returns the text of an XML file without its comments, so that a commented-out element matches no pattern. */
export function readXml(path) {
  return readFileSync(path, 'utf8').replace(/<!--.*?-->/gs, '');
}
