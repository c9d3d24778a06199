/**
 * FlashList can mount hundreds of cells while it jumps to a distant index. Without a limit on its
 * recycle pool they stay mounted, and render again with every edit.
 */
export const MAX_RECYCLED_CELL_COUNT = 8;
