/**
 * The names that a column of each role can have, best first, in English, German, French, Spanish
 * and Dutch. Write them in lower case, without accents, punctuation or units.
 */
export const COLUMN_NAMES = {
  date: `date time, date and time, date, datum, fecha, messdatum, meetdatum, datum zeit,
    datum uhrzeit, datum und uhrzeit, date heure, date et heure, fecha hora, fecha y hora,
    datum tijd, datum en tijd, weigh in date, date of weigh in, date weighed, wiegedatum,
    wiegetag, date pesee, fecha pesaje, weegdatum, weight date, calendar date, measured at,
    weighed at, recorded at, logged at, measured, recorded, logged, timestamp, time, zeitstempel,
    zeitpunkt, messzeit, zeit, horodatage, heure, temps, hora, tiempo, tijdstip, tijd, week ending,
    week of, start date, start time, start, from, day, tag, jour, dia, dag, when, epoch, ts,
    shot date, injection date, dose date, injected at, taken at, duree`,
  /** Read only from a table without any other date. */
  creationDate: 'created at, created, creation date, create time',
  time: `time, time of day, weigh in time, uhrzeit, zeit, messzeit, heure, temps, hora, tiempo,
    tijd, tijdstip, start time, timestamp, hour`,
  utcOffset: 'offset, time offset, zone offset, time zone offset, time zone, tz',
  year: 'year, jahr, annee, ano, jaar',
  month: 'month, monat, mois, mes, maand',
  dayOfMonth: 'day, tag, jour, dia, dag',
  meridiem: 'am pm',

  weight: `body weight, weight, weights, body mass, weight body mass, weigh in, weigh ins, bw, wt,
    korpergewicht, gewicht, poids, poids corporel, masse corporelle, masse totale, peso,
    peso corporal, lichaamsgewicht, mass, tagesgewicht, morgengewicht, poids du jour,
    ochtendgewicht, pesee, pesaje, weging, actual, ist`,
  averageWeight: `average weight, avg weight, mean weight, durchschnittsgewicht,
    durchschnittliches gewicht, poids moyen, peso medio, peso promedio, gemiddeld gewicht`,
  unit: 'weight unit, weight units, unit, units, uom, einheit, unite, unidad, eenheid',
  bodyFat: `body fat, fat rate, body fat rate, fat ratio, body fat ratio, bf, korperfett,
    korperfettanteil, fettanteil, kfa, kf, graisse corporelle, taux de graisse,
    taux de masse grasse, grasa corporal, lichaamsvet, fat, fett, graisse, gras, grasa, vet`,
  fatMass: 'body fat mass, fat mass, fettmasse, korperfettmasse, vetmassa',
  /** These name a percentage as often as a mass, so they are read only with a unit. */
  ambiguousFat: 'masse grasse, masa grasa',
  leanMass: `lean body mass, lean mass, lean, lbm, fat free mass, fat free body weight,
    fat free weight, magermasse, fettfreie masse, fettfreies korpergewicht, fettfreier anteil,
    masse maigre, poids hors masse grasse, masa magra, peso corporal sin grasa, peso sin grasa,
    vetvrije massa, vetvrij lichaamsgewicht`,
  note: `note, notes, day notes, comment, comments, remark, remarks, memo, notiz, notizen,
    kommentar, kommentare, bemerkung, bemerkungen, anmerkung, anmerkungen, commentaire,
    commentaires, remarque, remarques, observation, observations, nota, notas, comentario,
    comentarios, observacion, observaciones, notitie, notities, opmerking, opmerkingen,
    bijzonderheden, log, description`,
  profile: `family members, family member, member, profile, profile name, person, user, user name,
    nickname, who, benutzer, profil, utilisateur, personne, usuario, perfil, persona, gebruiker,
    profiel, persoon, name, first name, nom, nombre, naam, user id, profile id, member id`,

  drug: `drug, drug name, medication, medication name, medicine, med, medikament, medicament,
    medicamento, medicacion, medicijn, medicatie, praparat, wirkstoff, traitement, farmaco,
    geneesmiddel, compound, peptide, product, produit, producto, shot, jab, injection, spritze,
    injektion, piqure, inyeccion, injectie, prik`,
  dose: `dose, dosage, dose amount, dosage strength, strength, dosis, dosierung, dosering, amount,
    dose units, dose iu, dose ml, dose clicks`,
  doseUnit: 'dose unit, dose units, dosage unit, unit, units, einheit, unite, unidad, eenheid',
  site: `injection site, shot site, jab site, site, location, einstichstelle, injektionsstelle,
    stelle, site d injection, zona, lugar, sitio, injectieplaats, prikplek, plaats, plek`,
  injectionDate: `shot date, jab date, injection date, dose date, date shot, date jab,
    date injection, spritzendatum, date d injection, fecha inyeccion, prikdatum`,
  injectionTime: 'shot time, jab time, injection time, dose time',
  injectionNote: 'shot notes, shot note, jab notes, jab note, injection notes, injection note',

  isTaken: 'taken, is taken, done, completed, status, shot, jab, injection',
  isSkipped: 'skipped, is skipped, missed',
  isDeleted: 'deleted, is deleted, removed, geloscht, supprime, eliminado, verwijderd',
  rowType: 'type, entry type, record type, kind, category, typ, art, tipo, soort',
  isWeightEstimated: 'weight is interpolated, is interpolated, interpolated, estimated',
  isFatEstimated: 'fat is interpolated',

  /** With `value`, the columns of a table that holds one measurement per row. */
  metric: `metric, measurement, measurement type, measure, type, data type, data type name,
    record type, key, name, category, parameter, typ, messung, mesure, tipo, medida, meting`,
  value: `value, amount, qty, quantity, reading, result, fp val, wert, messwert, valeur, valor,
    waarde`,
  /** Beside one of these, a column named `Fat` is dietary fat. */
  nutrient: 'carbs, carb, carbohydrates, kohlenhydrate, glucides, carbohidratos, koolhydraten',
  /** Beside one of these, a column named `Weight` is a lifted weight. */
  repetitions: 'reps, repetitions, set order, wiederholungen, repeticiones, herhalingen',
};

export type ColumnRole = keyof typeof COLUMN_NAMES;
