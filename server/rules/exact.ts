const greatestDivisor = (a: bigint, b: bigint): bigint => (b === 0n ? a : greatestDivisor(b, a % b));

/** A fraction, so that an amount is summed without error and rounded once. Its arguments must be whole numbers. */
export class Exact {
  static readonly zero = new Exact(0n, 1n);

  private constructor(
    private readonly top: bigint,
    private readonly bottom: bigint,
  ) {}

  static of(whole: number, divisor = 1) {
    return new Exact(BigInt(whole), BigInt(divisor));
  }

  static sum(parts: Exact[]) {
    return parts.reduce((total, part) => total.plus(part), Exact.zero);
  }

  plus(other: Exact): Exact {
    if (this.top === 0n) return other;
    if (this.bottom === other.bottom) return new Exact(this.top + other.top, this.bottom);
    const bottom = (this.bottom / greatestDivisor(this.bottom, other.bottom)) * other.bottom;
    return new Exact(this.top * (bottom / this.bottom) + other.top * (bottom / other.bottom), bottom);
  }

  minus(other: Exact) {
    return this.plus(other.times(-1));
  }

  times(whole: number) {
    return new Exact(this.top * BigInt(whole), this.bottom);
  }

  /** The divisor must be positive. */
  over(whole: number) {
    return new Exact(this.top, this.bottom * BigInt(whole));
  }

  /** Takes up to six decimals. */
  percent(percent: number) {
    return this.times(Math.round(percent * 1e6)).over(1e8);
  }

  exceeds(other: Exact) {
    return this.top * other.bottom > other.top * this.bottom;
  }

  atMost(limit: Exact) {
    return this.exceeds(limit) ? limit : this;
  }

  atLeast(limit: Exact) {
    return limit.exceeds(this) ? limit : this;
  }

  /** Half away from zero. */
  round(): number {
    const half = this.top < 0n ? -this.bottom : this.bottom;
    return Number((2n * this.top + half) / (2n * this.bottom));
  }
}
