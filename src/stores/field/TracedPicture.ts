import {makeAutoObservable, observableRef} from 'mobx';

import type {FieldPosition, FieldSize} from '../../domain/field/fieldLayout';
import {
  alignCorners,
  fitPicture,
  type PicturePlacement,
  scalePicture,
} from '../../domain/field/picturePlacement';
import type {PickedImage} from '../../platform/FileAdapters';

/** A picture under the editor's grid. It is part of neither the field nor its draft. */
export class TracedPicture {
  placement: PicturePlacement;
  /** The first of the two taps that align the picture. */
  firstCorner: FieldPosition | null = null;

  constructor(
    readonly image: PickedImage,
    fieldSize: FieldSize,
  ) {
    this.placement = fitPicture(fieldSize, image);
    makeAutoObservable(this, {image: false, placement: observableRef, firstCorner: observableRef});
  }

  setPlacement(placement: PicturePlacement): void {
    this.placement = placement;
    this.firstCorner = null;
  }

  multiplyScale(factor: number): void {
    this.setPlacement(scalePicture(this.placement, factor));
  }

  /** Shows the whole picture again, turned by `addedQuarterTurns`. */
  fitToField(fieldSize: FieldSize, addedQuarterTurns = 0): void {
    this.setPlacement(
      fitPicture(fieldSize, this.image, (this.placement.quarterTurns + addedQuarterTurns) % 4),
    );
  }

  /** Aligns the picture and returns true if `position` is opposite the first corner. Otherwise it becomes the first corner. */
  markCorner(position: FieldPosition): boolean {
    const placement = this.firstCorner && alignCorners(this.placement, this.firstCorner, position);
    if (placement) this.setPlacement(placement);
    else this.firstCorner = position;
    return placement !== null;
  }
}
