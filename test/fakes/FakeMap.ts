import { useEffect, useImperativeHandle, useState } from 'react';
import type { CameraCommand, MapCanvasProps } from '../../src/types/map';

const LOAD_DURATION_MS = 10;

/** Records what the app asks of its maps. Like the native map, it drops commands sent too early. */
export class FakeMap {
  readonly cameraCommands: CameraCommand[] = [];
  private readonly canvases: { props: MapCanvasProps }[] = [];

  /** The props of the most recently mounted canvas. Call its handlers to simulate the visitor. */
  get props() {
    return this.canvases.at(-1)!.props;
  }

  /** Returns the properties of the features in the overlay `overlayId`. */
  listFeatures(overlayId: string) {
    return this.props.overlays
      .find(overlay => overlay.id === overlayId)!
      .data!.features.map(feature => feature.properties!);
  }

  createCanvasComponent() {
    const { canvases, cameraCommands } = this;
    return function FakeMapCanvas(props: MapCanvasProps) {
      const [canvas] = useState({ props, isReady: false });
      canvas.props = props;

      useImperativeHandle(props.ref, () => ({
        moveCamera: command => canvas.isReady && cameraCommands.push(command),
      }));
      useEffect(() => {
        canvases.push(canvas);
        const timer = setTimeout(() => {
          canvas.isReady = true;
          canvas.props.onReady();
        }, LOAD_DURATION_MS);
        return () => {
          clearTimeout(timer);
          canvases.splice(canvases.indexOf(canvas), 1);
        };
      }, [canvas]);
      return null;
    };
  }
}
