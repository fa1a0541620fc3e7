function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.split(/\s+/));
}

/** Words that do not change the role of a column: `Recorded weight` is `Weight`. */
export const FILLER_WORDS = createWordSet(
  `in of the my at on recorded measured measurement measurements logged log entry record reading
  actual current scale value local utc gmt iso unix seconds ms millis nanos yyyy yy mm dd hh ss
  jjjj jj aaaa tt
  der messung aktuell aktuelles en de du la mesure actuel del medicion van meting huidig`,
);

export const WEIGHT_WORDS = createWordSet('weight bodyweight gewicht poids peso');
/** Beside a column with one of these, a column named `Weight` can be the plan. */
export const ACTUAL_WORDS = createWordSet('actual ist reel real werkelijk');
export const UNIT_WORDS = createWordSet('unit units einheit unite unidad eenheid');
export const UTC_WORDS = createWordSet('utc gmt');

export const DAY_PART_WORDS = createWordSet(
  `am pm morning noon afternoon evening night morgens fruh mittags abends matin midi soir manana
  tarde noche ochtend middag avond`,
);

/**
 * Say when or with what a weight was measured. A title with a word that is in no list can be a
 * goal or another person's weight, so it is never read without a question.
 */
export const MEASUREMENT_WORDS = createWordSet(
  `what is was your this today todays s day daily week weekly new fasted fasting body total qty
  heute taglich nuchtern jour quotidien a jeun hoy diario ayunas vandaag dagelijks nuchter
  manual apple google samsung health connect fit fitbit garmin withings oura polar qardio renpho`,
);

/** Start the title of a table that continues the previous one, as `Week 2` does. */
export const PERIOD_WORDS = createWordSet(
  'week wk month phase woche kw monat semaine mois semana mes maand',
);

/** Mark a table, or a column, of something other than the user's measurements. */
export const NON_MEASUREMENT_WORDS = createWordSet(
  `goal goals target targets plan plans planned schedule schedules scheduled reminder reminders
  milestone milestones trend trends forecast projected projection predicted expected ideal optimal
  settings preferences inventory exercise exercises workout workouts sets food foods meals
  desired dream ziel soll wunsch geplantes prognose objectif cible tendance vise souhaite prevu
  theorique objetivo meta tendencia deseado esperado previsto doel streef gewenst verwacht ideaal`,
);

/** Mark a column that is computed from the weight, or is a part of it. */
export const DERIVED_WEIGHT_WORDS = createWordSet(
  `change loss lost lose gain gained diff difference delta remaining to average avg mean moving
  rolling smoothed min max minimum maximum lowest highest start starting initial previous last
  standard control level lean fat free muscle bone water protein lifted unit units id date time
  interpolated estimated
  differenz anderung veranderung verloren verlust abnahme abgenommen zunahme vorwoche durchschnitt
  durchschnittliches minimales maximales minimal maximal fett muskeln knochen wasser
  perte perdu perdre pris restant ecart evolution variation moyen depart precedent grasse graisse
  musculaire osseux eau
  cambio perdido perdida perder ganado restante diferencia variacion inicial anterior medio promedio
  minimo maximo grasa graso magro muscular oseo agua
  verschil verlies afgevallen aangekomen kwijt begin vorig gemiddeld vet spieren botten`,
);

/** Mark a date that is not the date of the measurement. */
export const OTHER_DATE_WORDS = createWordSet(
  `created create creation updated update modified synced export exported birth birthday birthdate
  dob next goal target`,
);

/** Dose units that cannot be converted to mg without the concentration. */
export const SYRINGE_UNIT_WORDS = createWordSet('unit units iu ml click clicks');

/** Start the date cell of a summary row. */
export const SUMMARY_WORDS = createWordSet(
  `total totals sum average mean goal target summe gesamt durchschnitt ziel moyenne objectif
  promedio objetivo totaal gemiddelde doel`,
);

export const TRUE_WORDS = createWordSet('true yes y x 1 ✓ ✔ ✅ ja oui si wahr vrai taken done');
export const FALSE_WORDS = createWordSet(
  'false no n 0 nein non nee falsch faux skipped missed planned scheduled pending upcoming',
);

/** Names of body fat that a food log uses for the fat that was eaten. */
export const DIETARY_FAT_WORDS = createWordSet('fat fett graisse gras grasa vet');
