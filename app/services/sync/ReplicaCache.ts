import { COLLECTION_NAMES, type ProjectRows } from '../../../core/sync/collections.ts';
import { indexById } from '../../../core/sync/edits.ts';
import type { Project } from '../api/schema.ts';
import type { KeyValueStorage } from '../storage/KeyValueStorage.ts';
import { EMPTY_ROWS, type Replica } from './projectContent.ts';
import { applyRowChanges, getRowFrame, type SortableRow } from './sortedRows.ts';

type Manifest = Omit<Replica, 'rows'>;
type PageRow = SortableRow & { language?: string };
type Pages = Map<string, readonly PageRow[]>;

const MANIFEST_KEY = 'manifest';
/** Ten minutes at 25 fps, or about 130 KB of transcript. */
const FRAMES_PER_PAGE = 15_000;
const PAGE_INDEX_DIGITS = 4;

function formatPageIndex(pageIndex: number): string {
  return String(pageIndex).padStart(PAGE_INDEX_DIGITS, '0');
}

/** Returns each language's pages as a sparse array, by page index. */
function groupRows(rows: readonly PageRow[]): Record<string, PageRow[][]> {
  const pagesByLanguage: Record<string, PageRow[][]> = {};
  for (const row of rows) {
    const pages = (pagesByLanguage[row.language ?? ''] ??= []);
    const page = (pages[Math.floor(getRowFrame(row) / FRAMES_PER_PAGE)] ??= []);
    page.push(row);
  }
  return pagesByLanguage;
}

/** A page's key is COLLECTION/PAGE_INDEX/LANGUAGE. */
function splitIntoPages(rows: ProjectRows): Pages {
  const pageByKey: Pages = new Map();
  for (const collection of COLLECTION_NAMES) {
    for (const [language, pages] of Object.entries(groupRows(rows[collection]))) {
      pages.forEach((page, index) =>
        pageByKey.set(`${collection}/${formatPageIndex(index)}/${language}`, page),
      );
    }
  }
  return pageByKey;
}

function joinPages(pages: Pages): ProjectRows {
  const keys = [...pages.keys()].sort();
  const entries = COLLECTION_NAMES.map((collection) => {
    const pageRows = keys
      .filter((key) => key.startsWith(`${collection}/`))
      .flatMap((key) => pages.get(key) ?? []);
    // An interrupted save can leave a moved row in two pages. The next poll corrects that row.
    const savedRows = [...indexById(pageRows).values()];
    return [collection, applyRowChanges([], { savedRows, deletedIds: [] })];
  });
  return { ...EMPTY_ROWS, ...Object.fromEntries(entries) };
}

function hasSameRows(page: readonly PageRow[], other: readonly PageRow[] = []): boolean {
  return page.length === other.length && page.every((row, index) => row === other[index]);
}

/** `projectsStorage` holds one scope for each cached project, named by its id. */
export async function listCachedProjects(projectsStorage: KeyValueStorage): Promise<Project[]> {
  const keys = (await projectsStorage.listKeys()).filter((key) => key.endsWith(MANIFEST_KEY));
  return [...(await projectsStorage.readMany<Manifest>(keys)).values()].map(
    ({ project }) => project,
  );
}

/** Stores one project's replica in pages, and rewrites only the pages that change. */
export class ReplicaCache {
  private storedPages: Pages = new Map();

  constructor(private readonly storage: KeyValueStorage) {}

  /** Calls `onPreview` with the first pages, so that they can be shown while the rest is parsed. */
  async load(onPreview: (replica: Replica) => void): Promise<Replica | null> {
    const manifest = await this.storage.read<Manifest>(MANIFEST_KEY);
    if (!manifest) {
      await this.storage.clear();
      return null;
    }

    const keys = (await this.storage.listKeys()).filter((key) => key !== MANIFEST_KEY);
    const isFirstPage = (key: string): boolean => key.includes(`/${formatPageIndex(0)}/`);
    const firstPages: Pages = await this.storage.readMany(keys.filter(isFirstPage));
    const laterKeys = keys.filter((key) => !isFirstPage(key));
    if (laterKeys.length > 0)
      onPreview({ ...manifest, rows: joinPages(firstPages), isComplete: false });

    const laterPages: Pages = await this.storage.readMany(laterKeys);
    this.storedPages = new Map([...firstPages, ...laterPages]);
    return { ...manifest, rows: joinPages(this.storedPages) };
  }

  /** Writes the manifest last: after an interruption, the next poll fetches the same changes again. */
  async save({ rows, ...manifest }: Replica): Promise<void> {
    const pages = splitIntoPages(rows);
    await this.storage.writeMany(
      [...pages].filter(([key, page]) => !hasSameRows(page, this.storedPages.get(key))),
    );
    await this.storage.remove([...this.storedPages.keys()].filter((key) => !pages.has(key)));
    await this.storage.write(MANIFEST_KEY, manifest);
    this.storedPages = pages;
  }

  async clear(): Promise<void> {
    await this.storage.remove([MANIFEST_KEY]);
    await this.storage.clear();
    this.storedPages = new Map();
  }
}
