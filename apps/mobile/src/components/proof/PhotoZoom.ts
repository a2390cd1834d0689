import { Animated } from 'react-native';
import { nativeDriver } from '@/components/ui';

const DEFAULT_SCALE = 2.5;
const MAX_SCALE = 5;
const ANIMATION = { duration: 300, useNativeDriver: nativeDriver };

const clampValue = (value: number, min: number, max: number): number =>
  Math.min(Math.max(value, min), max);

/** The scale and offset of a photo. The offset is bounded so that the photo covers its frame. */
export class PhotoZoom {
  private frame = { width: 0, height: 0 };
  private scale = 1;
  private offset = { x: 0, y: 0 };
  private readonly animatedScale = new Animated.Value(1);
  private readonly animatedOffset = new Animated.ValueXY();

  readonly transform = [
    ...this.animatedOffset.getTranslateTransform(),
    { scale: this.animatedScale },
  ];

  get isZoomed(): boolean {
    return this.scale > 1;
  }

  setFrame(frame: { width: number; height: number }): void {
    this.frame = frame;
  }

  scaleBy(factor: number): void {
    this.scale = clampValue(this.scale * factor, 1, MAX_SCALE);
    this.moveBy(0, 0);
  }

  moveBy(deltaX: number, deltaY: number): void {
    const maxX = (this.frame.width * (this.scale - 1)) / 2;
    const maxY = (this.frame.height * (this.scale - 1)) / 2;
    this.offset = {
      x: clampValue(this.offset.x + deltaX, -maxX, maxX),
      y: clampValue(this.offset.y + deltaY, -maxY, maxY),
    };
    this.animatedScale.setValue(this.scale);
    this.animatedOffset.setValue(this.offset);
  }

  /** Animates to the centred photo at `DEFAULT_SCALE` or at 1, unless it is in that state already. */
  setZoomed(isZoomed: boolean): void {
    if (isZoomed === this.isZoomed) return;
    this.scale = isZoomed ? DEFAULT_SCALE : 1;
    this.offset = { x: 0, y: 0 };
    Animated.parallel([
      Animated.timing(this.animatedScale, { ...ANIMATION, toValue: this.scale }),
      Animated.timing(this.animatedOffset, { ...ANIMATION, toValue: this.offset }),
    ]).start();
  }
}
