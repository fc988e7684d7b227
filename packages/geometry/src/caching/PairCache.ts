/** A cache whose key is the identity of two objects. */
export class PairCache<First, Second, Value extends object> {
  private readonly values = new Map<First, Map<Second, Value>>();

  getOrCreate(first: First, second: Second, createValue: () => Value): Value {
    const valuesBySecond = this.values.get(first) ?? new Map<Second, Value>();
    const value = valuesBySecond.get(second) ?? createValue();
    this.values.set(first, valuesBySecond.set(second, value));
    return value;
  }
}
