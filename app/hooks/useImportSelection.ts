import { useEffect, useEffectEvent, useState } from 'react';
import type { EditPackageClip } from '../services/api/schema.ts';
import type { DeviceFile } from '../services/device/FileService.ts';
import {
  inspectEditPackage,
  inspectMedia,
  isEditPackage,
  type PickedMedia,
} from '../services/media/fileInspection.ts';
import { useFilePicker, type FilePicker, type FileSource } from './useFilePicker.ts';
import { useAccountScope, useAppScope } from './useScopes.ts';

interface PickedPackage {
  file: DeviceFile;
  clips: EditPackageClip[];
}

export interface ImportSelection {
  mediaFiles: PickedMedia[];
  editPackages: PickedPackage[];
  picker: FilePicker;
  addFiles(source: FileSource): void;
  removeFile(file: DeviceFile): void;
}

/** A file that is picked twice is listed once, so that it is not paid for twice. */
function appendIfNew<Item extends { file: DeviceFile }>(items: Item[], item: Item): Item[] {
  const { name, sizeBytes } = item.file;
  const isListed = items.some(({ file }) => file.name === name && file.sizeBytes === sizeBytes);
  return isListed ? items : [...items, item];
}

/** The files on the Import screen, from the pickers and from other apps' share sheets. */
export function useImportSelection(): ImportSelection {
  const { api } = useAccountScope();
  const { files } = useAppScope().device;
  const picker = useFilePicker();
  const [mediaFiles, setMediaFiles] = useState<PickedMedia[]>([]);
  const [editPackages, setEditPackages] = useState<PickedPackage[]>([]);

  async function inspectFile(file: DeviceFile): Promise<void> {
    if (isEditPackage(file)) {
      const clips = await inspectEditPackage(api, files, file);
      setEditPackages((items) => appendIfNew(items, { file, clips }));
    } else {
      const media = await inspectMedia(files, file);
      setMediaFiles((items) => appendIfNew(items, media));
    }
  }

  const addFiles = (source: FileSource): void =>
    picker.pickFiles({ source, acceptFile: inspectFile });
  const addSharedFiles = useEffectEvent(() => addFiles('share'));
  useEffect(() => files.subscribeToShares(() => addSharedFiles()), [files]);

  return {
    mediaFiles,
    editPackages,
    picker,
    addFiles,
    removeFile(removedFile) {
      setMediaFiles(mediaFiles.filter(({ file }) => file !== removedFile));
      setEditPackages(editPackages.filter(({ file }) => file !== removedFile));
    },
  };
}
