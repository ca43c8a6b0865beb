import type {
  AttributeField,
  Attributes,
  FieldType,
} from '@/models/attributeSchema';
import {createAttributeField} from '@/models/attributeSchema';
import {createId} from '@/models/id';

import {
  applyBuiltInColumn,
  isBuiltInColumn,
  listPhotoReferences,
} from './builtInColumns';
import {findHeading} from './columnNames';
import type {FieldList} from './FieldList';
import {getValueType, widenType} from './FieldList';
import type {SourceFeature} from './ImportSource';
import {isRemoteReference} from './InputFiles';

interface FieldState {
  name: string;
  key: string;
  type: FieldType | null;
  isBuiltIn: boolean;
  hasValue: boolean;
  hasNonTextValue: boolean;
}

/** Turns the values of one layer's features into attributes, and learns its schema from them. */
export class LayerAttributes {
  private readonly states: FieldState[] = [];
  private nameIndex: number | null = null;

  constructor(
    private readonly fieldList: FieldList,
    private readonly hasPhoto: (reference: string) => boolean,
  ) {}

  /** Also fills in the name, note, folder and photos of `feature` from the columns that hold them. */
  readAttributes(feature: SourceFeature): Attributes {
    this.addNewFields();
    const {values} = feature;
    const attributes: Attributes = {};
    for (let index = 0; index < values.length; index++) {
      const value = values[index];
      const state = this.states[index];
      if (
        value === undefined ||
        value === '' ||
        (typeof value === 'string' && this.consumeText(feature, state, value))
      ) {
        continue;
      }
      attributes[state.key] = value;
      state.hasValue = true;
      state.hasNonTextValue ||= typeof value !== 'string';
      if (state.type !== 'text') {
        state.type = widenType(state.type, getValueType(value));
      }
    }
    if (feature.name === undefined && this.nameIndex !== null) {
      feature.name = String(values[this.nameIndex] ?? '');
    }
    return attributes;
  }

  listFields(): AttributeField[] {
    this.addNewFields();
    return this.states
      .filter(state => state.hasValue || !state.isBuiltIn)
      .map(({name, key, type}) => ({
        ...createAttributeField(createId(), name, type ?? 'text'),
        key,
      }));
  }

  /** The text fields in which numbers or booleans have been stored. */
  listMixedKeys(): string[] {
    return this.states
      .filter(state => state.type === 'text' && state.hasNonTextValue)
      .map(state => state.key);
  }

  /** Returns true if `feature` now holds the text in another form, so that it is no attribute. */
  private consumeText(
    feature: SourceFeature,
    state: FieldState,
    text: string,
  ): boolean {
    const references = listPhotoReferences(text).filter(
      reference => !isRemoteReference(reference),
    );
    if (
      references.length > 0 &&
      state.name !== 'name' &&
      state.name !== 'note'
    ) {
      feature.photoReferences = [
        ...(feature.photoReferences ?? []),
        ...references,
      ];
      return (
        state.isBuiltIn &&
        references.length === text.split(';').length &&
        references.every(this.hasPhoto)
      );
    }
    return state.isBuiltIn && applyBuiltInColumn(feature, state.name, text);
  }

  private addNewFields(): void {
    const {fields} = this.fieldList;
    if (this.states.length === fields.length) {
      return;
    }
    for (const {name, type} of fields.slice(this.states.length)) {
      this.states.push({
        name,
        key: `a${this.states.length}`,
        type,
        isBuiltIn: isBuiltInColumn(name),
        hasValue: false,
        hasNonTextValue: false,
      });
    }
    this.nameIndex = findHeading(
      fields.map(field => field.name),
      'name',
    );
  }
}
