import type { LicenseNotice } from './licenseNotice';

/** The form in which the About screen reads the licences. */
interface LicenseList {
  components: { name: string; license: string; textIndex: number }[];
  texts: string[];
}

/** Has one component for each name, in alphabetical order, and stores identical texts once. */
export function createLicenseList(notices: LicenseNotice[]): LicenseList {
  const names = [...new Set(notices.map(notice => notice.name))];
  const mergedNotices = names
    .sort((left, right) => left.localeCompare(right, 'en'))
    .map(name => mergeVersions(name, notices));
  const texts = [...new Set(mergedNotices.map(notice => notice.text))];
  const components = mergedNotices.map(({ name, license, text }) => ({
    name,
    license,
    textIndex: texts.indexOf(text),
  }));
  return { components, texts };
}

/** A bundle can hold several versions of a package, each with its own copyright line. */
function mergeVersions(name: string, notices: LicenseNotice[]): LicenseNotice {
  const versions = notices.filter(notice => notice.name === name);
  const licenses = new Set(versions.map(version => version.license));
  const texts = new Set(versions.map(version => unwrapParagraphs(version.text)));
  return { name, license: [...licenses].join(', '), text: [...texts].sort().join('\n\n') };
}

/** Licence files are wrapped at about 80 columns, which is wider than a phone. */
function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\s*\n\s*\n\s*/)
    .map(paragraph => paragraph.replace(/\s+/g, ' '))
    .join('\n\n');
}
