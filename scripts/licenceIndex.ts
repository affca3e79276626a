export interface PackageMetadata {
  readonly name: string;
  readonly version: string;
  readonly license?: string;
  readonly homepage?: string;
  readonly repository?: string | { readonly url: string };
  /** The contents of the package's licence files; empty when it has none. */
  readonly licenceText: string;
}

interface PackageEntry {
  readonly name: string;
  readonly version: string;
  readonly licence: string;
  readonly url: string;
  readonly paragraphIndexes: number[];
}

/** Most licences differ only in their copyright line, so each distinct paragraph is stored once. */
interface LicenceIndex {
  readonly packages: PackageEntry[];
  readonly paragraphs: string[];
}

/** Returns the innermost package directory of a source map path, or `undefined` for app code. */
export function getPackageDirectory(sourcePath: string): string | undefined {
  return /node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+/.exec(sourcePath)?.[0];
}

export function isLicenceFile(fileName: string): boolean {
  return /^(licen[cs]e|notice)[\w-]*(\.(md|markdown|txt))?$/i.test(fileName);
}

function getProjectUrl({ name, repository, homepage }: PackageMetadata): string {
  const repositoryUrl = typeof repository === 'object' ? repository.url : repository;
  const gitHubPath = repositoryUrl?.match(/(?:^|^github:|github\.com[:/])([\w-]+\/[\w.-]+)/)?.[1];
  const url = gitHubPath ? `https://github.com/${gitHubPath.replace(/\.git$/, '')}` : homepage;
  if (!url) throw new Error(`Package ${name} has neither a GitHub repository nor a homepage`);
  return url;
}

/** Removes hard line wraps, so that the text reflows on a phone. */
function splitParagraphs(text: string): string[] {
  return text
    .replace(/^\s*[-=]{3,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

export function buildLicenceIndex(metadataList: readonly PackageMetadata[]): LicenceIndex {
  const metadataById = new Map(
    metadataList.map((metadata) => [`${metadata.name} ${metadata.version}`, metadata]),
  );
  const sortedMetadata = [...metadataById]
    .sort(([firstId], [secondId]) => firstId.localeCompare(secondId, 'en'))
    .map(([, metadata]) => metadata);
  const paragraphs = [
    ...new Set(sortedMetadata.flatMap(({ licenceText }) => splitParagraphs(licenceText))),
  ];

  const packages = sortedMetadata.map((metadata) => {
    const { name, version, license, licenceText } = metadata;
    if (!license) throw new Error(`Package ${name} has no license field`);
    const paragraphIndexes = splitParagraphs(licenceText).map((text) => paragraphs.indexOf(text));
    return { name, version, licence: license, url: getProjectUrl(metadata), paragraphIndexes };
  });
  return { packages, paragraphs };
}
