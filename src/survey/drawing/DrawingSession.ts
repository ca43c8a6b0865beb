import {atom} from 'jotai/vanilla';

import {errorToastAtom} from '@/atoms/toast';
import {listFeaturesById} from '@/database/features/readFeatures';
import {readSetting, writeSetting} from '@/database/settings';
import {UserError} from '@/models/UserError';
import type {AppContext} from '@/runtime/AppContext';

import type {Drawing} from './drawing';
import {getDrawingSetting} from './drawing';
import {moveVertex} from './editShape';
import type {Shape, Vertex, VertexAddress} from './shape';
import {countVertices, listVertexAddresses, MAX_VERTEX_COUNT} from './shape';
import {DRAWING_TOOLS} from './tools';

const MAX_UNDO_COUNT = 200;

export interface DrawingState extends Drawing {
  undoShapes: Shape[];
  redoShapes: Shape[];
  selectedVertex: VertexAddress | null;
}

/** The drawing in progress in one project. Each change is stored, so it survives the end of the process. */
export class DrawingSession {
  readonly stateAtom = atom<DrawingState | null>(null);
  private isWriteQueued = false;

  constructor(
    private readonly context: Pick<AppContext, 'database' | 'store'>,
    private readonly projectId: string,
  ) {}

  getState(): DrawingState | null {
    return this.context.store.get(this.stateAtom);
  }

  /** Brings back the stored drawing, unless its form was saved or its feature was deleted. */
  async restore(): Promise<void> {
    const {database} = this.context;
    const drawing = await readSetting(
      database,
      getDrawingSetting(this.projectId),
    );
    if (drawing && !(await this.isObsolete(drawing)) && !this.getState()) {
      this.begin(drawing);
    }
  }

  /** A new feature's drawing stays open behind its form, until the feature is stored. */
  async endIfObsolete(): Promise<void> {
    const drawing = this.getState();
    const isObsolete = drawing && (await this.isObsolete(drawing));
    if (isObsolete && this.getState()?.featureId === drawing.featureId) {
      this.end();
    }
  }

  /** A stored waypoint starts selected, so that placing moves it instead of adding a second point. */
  begin(drawing: Drawing): void {
    const selectedVertex =
      drawing.toolName === 'waypoint'
        ? (listVertexAddresses(drawing.shape).at(0) ?? null)
        : null;
    this.setState({
      ...drawing,
      undoShapes: [],
      redoShapes: [],
      selectedVertex,
    });
  }

  end(): void {
    this.setState(null);
  }

  /** Applies one undoable edit. The selection is kept unless `selectedVertex` is given. */
  edit(
    editShape: (shape: Shape) => Shape,
    selectedVertex?: VertexAddress | null,
  ): void {
    const state = this.getState();
    const shape = state && editShape(state.shape);
    if (!state || !shape || shape === state.shape) {
      return;
    }
    if (countVertices(shape) > MAX_VERTEX_COUNT) {
      this.reportError(
        new UserError('tools:errors.tooManyPoints', {limit: MAX_VERTEX_COUNT}),
      );
      return;
    }
    this.setState({
      ...state,
      shape,
      isEdited: true,
      undoShapes: [...state.undoShapes, state.shape].slice(-MAX_UNDO_COUNT),
      redoShapes: [],
      selectedVertex:
        selectedVertex === undefined ? state.selectedVertex : selectedVertex,
    });
  }

  /** Moves the selected vertex to `vertex`, or adds `vertex` when none is selected. */
  placeVertex(vertex: Vertex): void {
    const state = this.getState();
    if (state) {
      const {selectedVertex, toolName} = state;
      this.edit(shape =>
        selectedVertex
          ? moveVertex(shape, selectedVertex, vertex)
          : DRAWING_TOOLS[toolName].addVertex(shape, vertex),
      );
    }
  }

  selectVertex(selectedVertex: VertexAddress | null): void {
    const state = this.getState();
    this.context.store.set(this.stateAtom, state && {...state, selectedVertex});
  }

  undo(): void {
    const state = this.getState();
    const shape = state?.undoShapes.at(-1);
    if (state && shape) {
      this.revertTo(state, {
        shape,
        undoShapes: state.undoShapes.slice(0, -1),
        redoShapes: [...state.redoShapes, state.shape],
      });
    }
  }

  redo(): void {
    const state = this.getState();
    const shape = state?.redoShapes.at(-1);
    if (state && shape) {
      this.revertTo(state, {
        shape,
        undoShapes: [...state.undoShapes, state.shape],
        redoShapes: state.redoShapes.slice(0, -1),
      });
    }
  }

  /** The selection is an index, so it is valid only while the path and vertex counts are the same. */
  private revertTo(
    state: DrawingState,
    history: Pick<DrawingState, 'shape' | 'undoShapes' | 'redoShapes'>,
  ): void {
    const keepsSelection =
      history.shape.paths.length === state.shape.paths.length &&
      countVertices(history.shape) === countVertices(state.shape);
    this.setState({
      ...state,
      ...history,
      selectedVertex: keepsSelection ? state.selectedVertex : null,
    });
  }

  private async isObsolete(drawing: Drawing): Promise<boolean> {
    const [feature] = await listFeaturesById(this.context.database, [
      drawing.featureId,
    ]);
    return drawing.isNewFeature
      ? feature !== undefined
      : feature?.deletedAt !== null;
  }

  private setState(state: DrawingState | null): void {
    this.context.store.set(this.stateAtom, state);
    if (this.isWriteQueued) {
      return;
    }
    this.isWriteQueued = true;
    this.context.database
      .write(transaction => {
        this.isWriteQueued = false;
        const setting = getDrawingSetting(this.projectId);
        return writeSetting(transaction, setting, this.getState());
      })
      .catch(error => {
        this.isWriteQueued = false;
        this.reportError(error);
      });
  }

  private reportError(error: unknown): void {
    this.context.store.set(errorToastAtom, error);
  }
}
