import { readFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';

export interface XmlElement {
  tag: string;
  attributes: Record<string, string | undefined>;
  text: string;
  children: XmlElement[];
}

type Parsed = Record<string, Parsed[]> & {
  ':@'?: XmlElement['attributes'];
  '#text'?: string;
};

const parser = new XMLParser({
  attributeNamePrefix: '',
  ignoreAttributes: false,
  parseTagValue: false,
  preserveOrder: true,
});

function elementsOf(nodes: Parsed[]): XmlElement[] {
  return nodes.flatMap(({ ':@': attributes = {}, ...node }) =>
    Object.entries(node)
      .filter((entry): entry is [string, Parsed[]] => entry[0] !== '#text')
      .map(([tag, inside]) => ({
        tag,
        attributes,
        text: inside[0]?.['#text'] ?? '',
        children: elementsOf(inside),
      })),
  );
}

export function withDescendants(elements: XmlElement[]): XmlElement[] {
  return elements.flatMap(one => [one, ...withDescendants(one.children)]);
}

/** Every element of the file, in order. Throws if it is not well formed. */
export function readXml(file: string): XmlElement[] {
  const nodes: Parsed[] = parser.parse(readFileSync(file, 'utf8'), true);
  return withDescendants(elementsOf(nodes));
}
