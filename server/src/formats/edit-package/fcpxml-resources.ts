import type { XmlElement } from '@rgrove/parse-xml';
import { InvalidInputError } from '../../../../core/errors.ts';
import { convertSecondsToFrame, DEFAULT_FRAME_RATE } from '../../../../core/frames.ts';
import type { FrameRate } from '../../../../core/model.ts';
import { supportsDropFrame } from '../../../../core/timecode.ts';
import { isProjectFrameRate, toFrameRate } from '../frame-rate.ts';
import { quoteExcerpt } from '../input-file.ts';
import { findChild, findChildren, findDescendants, getChildElements } from '../xml/query-xml.ts';
import { readTime } from './fcpxml-timing.ts';
import { getKnownCharacteristics } from './media-characteristics.ts';
import { getFileName } from './media-url.ts';
import type { MediaSource } from './timeline.ts';

const REEL_METADATA_KEY = 'com.apple.proapps.studio.reel';

function findMediaUrl(asset: XmlElement): string | undefined {
  const representations = findChildren(asset, 'media-rep');
  const original = representations.find(({ attributes }) => attributes.kind !== 'proxy-media');
  // Up to version 1.8 the URL is on the asset itself.
  return (original ?? representations.at(0) ?? asset).attributes.src;
}

function findReelName(element: XmlElement): string | undefined {
  const entries = findChildren(findChild(element, 'metadata'), 'md');
  return entries.find(({ attributes }) => attributes.key === REEL_METADATA_KEY)?.attributes.value;
}

/** The formats, assets and nested media that an FCPXML document's clips refer to by id. */
export class FcpxmlResources {
  /** The rate of the first project, or else of the first video format. */
  readonly packageFrameRate: FrameRate;
  private readonly resourceById: Map<string, XmlElement>;

  constructor(root: XmlElement) {
    const resources = getChildElements(findChild(root, 'resources'));
    this.resourceById = new Map(resources.map((resource) => [resource.attributes.id, resource]));

    const sequences = findDescendants(root, 'project').flatMap((project) =>
      findChildren(project, 'sequence'),
    );
    const frameRates = [...sequences, ...resources].flatMap(
      (element) => this.findFrameRate(element) ?? [],
    );
    this.packageFrameRate = frameRates.at(0) ?? DEFAULT_FRAME_RATE;
  }

  /** Returns the resource that `clip@ref` names, or undefined if the clip has no `ref`. */
  findReferencedResource(clip: XmlElement): XmlElement | undefined {
    const { ref, name } = clip.attributes;
    if (ref === undefined) return undefined;
    const resource = this.resourceById.get(ref);
    if (!resource) {
      throw new InvalidInputError(
        `The clip ${quoteExcerpt(name ?? ref)} refers to media that this file doesn't describe. Export it again.`,
      );
    }
    return resource;
  }

  /** Returns the rate of `element@format`, if a project can have it. Sound files and stills have none. */
  findFrameRate(element: XmlElement): FrameRate | undefined {
    const format = this.resourceById.get(element.attributes.format);
    const framesPerSecond = 1 / (readTime(format, 'frameDuration') ?? Infinity);
    return isProjectFrameRate(framesPerSecond) ? toFrameRate(framesPerSecond) : undefined;
  }

  /** Returns `asset` with the name and timecode format of `clip`, or null if it has no sound. */
  readMediaSource(asset: XmlElement, clip: XmlElement): MediaSource | null {
    const mediaUrl = findMediaUrl(asset);
    if (asset.attributes.hasAudio !== '1' || !mediaUrl) return null;

    const fileName = getFileName(mediaUrl);
    const frameRate = this.findFrameRate(asset) ?? this.packageFrameRate;
    const format = this.resourceById.get(asset.attributes.format);
    const originSec = readTime(asset, 'start') ?? 0;
    return {
      clip: {
        clipName: clip.attributes.name || asset.attributes.name || fileName,
        fileName,
        mediaUrl,
        assetUid: asset.attributes.uid ?? null,
        assetStart: asset.attributes.start ?? null,
        reelName: findReelName(clip) || findReelName(asset) || null,
        ...getKnownCharacteristics({
          width: Number(format?.attributes.width),
          height: Number(format?.attributes.height),
          audioChannelCount: Number(asset.attributes.audioChannels),
        }),
        timebase: {
          frameRate,
          isDropFrame: clip.attributes.tcFormat === 'DF' && supportsDropFrame(frameRate),
          startTimecodeFrame: convertSecondsToFrame(Math.max(0, originSec), frameRate),
        },
      },
      originSec,
      durationSec: readTime(asset, 'duration') || null,
    };
  }
}
