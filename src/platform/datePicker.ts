export interface DatePicker {
  /**
   * Lets the user pick today or an earlier day. Both days are any time within a local day.
   * Resolves to null if the user cancels.
   */
  pickDay(initialDay: number): Promise<number | null>;
}
