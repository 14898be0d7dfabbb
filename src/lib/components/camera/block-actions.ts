import type { ScanBlock } from "@lehja/contract";

/** What the notes, the list and the sheet of one scan can do with its blocks. */
export type BlockActions = {
  openBlock: (block: ScanBlock) => void;
  /** Shows the original photo, zoomed to `block` if there is one. */
  showInPhoto: (block: ScanBlock | undefined) => void;
  isStarred: (block: ScanBlock) => boolean;
  toggleStar: (block: ScanBlock) => void;
};
