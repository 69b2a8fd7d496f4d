/** Every stated limit, so that the rule and the message that names it cannot drift apart. */
export const limits = {
  daysAhead: 90,
  quoteWindowHours: 48,
  /** Quoting ends at this hour on the day before the move. */
  eveCutoffHour: 18,
  contactDaysAfterCompletion: 7,
  openRequests: 3,
  items: 60,
  itemQuantity: 20,
  smallMoveItems: 25,
  smallMoveAppliances: 2,
  photos: 5,
  lowestFloor: -5,
  highestFloor: 123,

  quotesPerRequest: 10,
  lowestPriceKrw: 30_000,
  highestPriceKrw: 20_000_000,
  priceStepKrw: 100,

  nameLength: 60,
  addressLength: 200,
  noteLength: 500,
  shortestReview: 10,
  inquiryLength: 2000,

  codeDigits: 6,
  codeMinutes: 5,
  wrongCodes: 5,
  lockMinutes: 15,
  sessionDays: 30,
  /** Two days short of the promised 30, so that an outage cannot make erasure late. */
  erasureDays: 28,

  bodyKilobytes: 100,
  uploadMegabytes: 15,
  uploadMegapixels: 110,
  uploadsPerDay: 100,
  unattachedUploadDays: 30,
  pageSize: 20,
  noticeDays: 90,
  pdfPages: 5,
  recheckDays: 365,
  minimumAge: 14,

  requestsPerDay: 10,
  editsPerDay: 300,
  applicationsPerDay: 20,
  inquiriesPerDay: 20,
  reportsPerDay: 30,
  socketsPerAccount: 20,
} as const;
