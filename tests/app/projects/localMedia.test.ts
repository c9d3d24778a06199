import { waitFor } from '@testing-library/react-native';
import { findPlayableFile } from '../../../app/services/media/MediaLibrary.ts';
import { loadScope } from '../../support/accountScope.ts';
import { listProjects } from '../../support/importFlow.ts';
import { server } from '../../support/sharedServer.ts';
import { createTestDevice } from '../../support/testDevice.ts';

async function downloadProject() {
  const user = await server.createUser();
  await server.createReadyProject(user, { mediaPath: await server.getMediaPath() });
  const [project] = await listProjects(user);
  const device = createTestDevice();
  const scope = await loadScope(user, device);
  await scope.mediaDownloader.downloadCopy(project);
  return { user, project, device, ...scope };
}

describe('a local copy', () => {
  it('is playable after a restart', async () => {
    const { user, project, device } = await downloadProject();

    const { mediaLibrary } = await loadScope(user, device);

    expect(findPlayableFile(mediaLibrary.getCopies(), project)?.uri).toMatch(
      /^file:\/\/\/documents\/media\/.+\.mp4$/,
    );
  });

  it('is not visible to another user of the device', async () => {
    const { device } = await downloadProject();

    const { mediaLibrary } = await loadScope(await server.createUser(), device);

    expect(mediaLibrary.getCopies().size).toBe(0);
  });

  it('is not played as the original when the project uses a proxy', async () => {
    const { project, mediaLibrary } = await downloadProject();

    expect(findPlayableFile(mediaLibrary.getCopies(), { ...project, usesProxy: true })).toBeNull();
  });

  it('is replaced by the proxy once that exists', async () => {
    const { project, device, mediaLibrary, mediaDownloader } = await downloadProject();

    await mediaDownloader.replaceOriginalWithProxy({ ...project, usesProxy: true });

    expect(mediaLibrary.getCopies().get(project.id)?.kind).toBe('proxy');
    expect(device.files.listFileNames()).toHaveLength(1);
  });

  it('is deleted when synchronisation finds that the project was deleted', async () => {
    const { api, project, device, syncManager } = await downloadProject();
    await syncManager.getProject(project.id).sync.synchronize();
    await api.delete('/projects/{projectId}', { params: { projectId: project.id } });

    await syncManager.removeIfInaccessible(project.id);

    await waitFor(() => expect(device.files.listFileNames()).toEqual([]));
  });

  it('is deleted when a project that was never opened is deleted on another device', async () => {
    const { api, project, device, mediaDownloader } = await downloadProject();
    await api.delete('/projects/{projectId}', { params: { projectId: project.id } });

    await mediaDownloader.refreshCopies();

    expect(device.files.listFileNames()).toEqual([]);
  });

  it("is deleted with the user's local data", async () => {
    const { device, deleteLocalData } = await downloadProject();

    await deleteLocalData();

    expect(device.files.listFileNames()).toEqual([]);
  });

  it('is kept while another clip uses the same file', async () => {
    const device = createTestDevice();
    const { mediaLibrary } = await loadScope(await server.createUser(), device);
    device.files.nextPickedFiles = [{ name: 'Interview.mp4', content: 'media' }];
    const [file] = await device.files.pickDocuments();
    await mediaLibrary.addCopy(['first-clip', 'second-clip'], file, 'original');

    await mediaLibrary.removeCopy('first-clip');

    expect(device.files.listFileNames()).toEqual(['Interview.mp4']);
  });
});
