import type {AttributeValue, FieldType} from '@/models/attributeSchema';
import {isIsoDate} from '@/models/isIsoDate';

import {checkFieldCount} from './limits';

/** Values by the index of their field in a `FieldList`. */
export type FieldValues = (AttributeValue | undefined)[];

export interface SourceField {
  name: string;
  /** Null until a value shows it, where the format declares none. */
  type: FieldType | null;
}

export function getValueType(value: AttributeValue): FieldType {
  if (typeof value === 'string') {
    return isIsoDate(value) ? 'date' : 'text';
  }
  if (typeof value === 'number') {
    return Number.isSafeInteger(value) ? 'integer' : 'decimal';
  }
  return 'boolean';
}

/** Returns the narrowest type that holds the values of both. */
export function widenType(type: FieldType | null, other: FieldType): FieldType {
  if (type === null || type === other) {
    return other;
  }
  const isNumeric = (candidate: FieldType) =>
    candidate === 'integer' || candidate === 'decimal';
  return isNumeric(type) && isNumeric(other) ? 'decimal' : 'text';
}

/** Returns the number that `text` spells, or `text` itself if it is none or would lose digits. */
export function parseNumberOrKeep(text: string): number | string {
  const value = Number(text);
  const losesDigits =
    Math.abs(value) > Number.MAX_SAFE_INTEGER && /^[+-]?\d+$/.test(text);
  return text !== '' && Number.isFinite(value) && !losesDigits ? value : text;
}

/** The fields of a layer. Formats without a header add to it while they are read. */
export class FieldList {
  readonly fields: SourceField[] = [];
  private readonly indexesByName = new Map<string, number>();

  /** Returns the new field's index. A repeated name gets a numeric suffix. */
  add(name: string, type: FieldType | null): number {
    checkFieldCount(this.fields.length + 1);
    let uniqueName = name;
    for (let suffix = 2; this.indexesByName.has(uniqueName); suffix++) {
      uniqueName = `${name}_${suffix}`;
    }
    this.indexesByName.set(uniqueName, this.fields.length);
    return this.fields.push({name: uniqueName, type}) - 1;
  }

  findOrAdd(name: string, type: FieldType | null = null): number {
    return this.indexesByName.get(name) ?? this.add(name, type);
  }

  /** A second value for the same field is joined to the first. */
  setValue(
    values: FieldValues,
    name: string,
    value: AttributeValue | undefined,
  ): void {
    const index = this.findOrAdd(name);
    if (value !== undefined && value !== '') {
      const previous = values[index];
      values[index] = previous === undefined ? value : `${previous}; ${value}`;
    }
  }
}
