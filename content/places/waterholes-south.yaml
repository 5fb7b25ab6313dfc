- id: renosterkoppies-waterhole
  name: Renosterkoppies Waterhole
  type: waterhole
  label: Waterhole, may be dry
  lat: -25.12340
  lon: 31.60622

- id: transport-dam
  name: Transport Dam
  type: waterhole
  label: Dam
  lat: -25.11874
  lon: 31.49137
  otherNames: [Vervoer Dam]
  nameMeaning:
    text: >-
      A translation of Vervoer Dam. The Department of Transport donated its construction in 1971.
    language: Afrikaans
    source: https://www.yumpu.com/en/document/view/60100800/pocket-guide-knp-final/93

- id: sunset-dam
  name: Sunset Dam
  type: waterhole
  label: Dam
  lat: -25.11605
  lon: 31.91177

- id: mestel-dam
  name: Mestel Dam
  type: waterhole
  label: Dam
  lat: -25.11533
  lon: 31.21414

- id: nwatimhiri-dam
  name: N'watimhiri Dam
  type: waterhole
  label: Dam
  lat: -25.05400
  lon: 31.80193
  otherNames: [Nwatimhiri]

- id: de-laporte-waterhole
  name: De Laporte Waterhole
  type: waterhole
  label: Waterhole
  lat: -25.05206
  lon: 31.57361
  nameMeaning:
    text: >-
      After the early ranger De Laporte, who was based at Skukuza while the warden served in the
      First World War.
    language: English
    source: https://southafrica.co.za/kruger-national-park-heritage-site-shops-windmills.html

- id: nwaswitshaka-waterhole
  name: N'waswitshaka Waterhole
  type: waterhole
  label: Waterhole, may be dry
  lat: -25.03651
  lon: 31.51353
  nameMeaning:
    text: >-
      “The happy one”. The river is said to be named after someone who was always smiling.
    language: Tsonga
    source: https://pinocchiopedia.com/wiki/N%27waswitshaka_River

- id: mlondozi-dam
  name: Mlondozi Dam
  type: waterhole
  label: Dam
  lat: -25.03521
  lon: 31.92856
  accessNote: Seen from Mlondozi Picnic Site.
  nameMeaning:
    text: >-
      “Stream that flows all year”, after the watercourse that winds round Muntshe hill.
    language: Swati
    source: https://www.krugerpark.co.za/Self_Drive_in_the_South_East-travel/explore-kruger-park-lower-sabie-to-tshokwane.html

- id: nyamundwa-dam
  name: Nyamundwa Dam
  type: waterhole
  label: Dam
  lat: -25.02422
  lon: 31.33390

- id: muntshe-waterhole
  name: Muntshe Waterhole
  type: waterhole
  label: Waterhole, may be dry
  lat: -24.94723
  lon: 31.91946

- id: rietpan
  name: Rietpan
  type: waterhole
  label: Waterhole, may be dry
  lat: -24.89920
  lon: 31.91522
  nameMeaning:
    text: Literally “reed pan”.
    language: Afrikaans
    source: https://github.com/Vuizur/Wiktionary-Dictionaries/blob/master/Afrikaans-English%20Wiktionary%20dictionary.tsv

- id: mantimahle-dam
  name: Mantimahle Dam
  type: waterhole
  label: Dam
  lat: -24.89850
  lon: 31.73000
  nameMeaning:
    text: Appears to join emanti, “water”, and mahle, “beautiful”.
    language: Probably Swati
    source: https://github.com/Vuizur/Wiktionary-Dictionaries/blob/master/Swazi-English%20Wiktionary%20dictionary.tsv

- id: olifantdrinkgat
  name: Olifantdrinkgat
  type: waterhole
  label: Pan
  lat: -24.89778
  lon: 31.74802
  nameMeaning:
    text: >-
      “Elephant's drinking hole”.
    language: Afrikaans
    source: https://pathfinda.com/en/routes/national-parks/kruger-national-park-top-10-drives/drive-5

- id: nwatindlopfu-waterhole
  name: N'watindlopfu Waterhole
  type: waterhole
  label: Waterhole, may be dry
  lat: -24.88631
  lon: 31.75259

- id: jones-se-dam
  name: Jones se Dam
  type: waterhole
  label: Dam
  lat: -24.85677
  lon: 31.75291
  otherNames: [Jones's Dam]
  nameMeaning:
    text: Literally “Jones's dam”.
    language: Afrikaans
    source: https://github.com/Vuizur/Wiktionary-Dictionaries/blob/master/Afrikaans-English%20Wiktionary%20dictionary.tsv

- id: manzimhlophe-waterhole
  name: Manzimhlophe Waterhole
  type: waterhole
  label: Waterhole
  lat: -24.84305
  lon: 31.73529
  nameMeaning:
    text: Appears to join amanzi, “water”, and mhlophe, “white”.
    language: Probably Zulu
    source: https://github.com/Vuizur/Wiktionary-Dictionaries/blob/master/Zulu-English%20Wiktionary%20dictionary.tsv

- id: leeupan
  name: Leeupan
  type: waterhole
  label: Pan
  lat: -24.83708
  lon: 31.80934
  otherNames: [Leeu Pan]
  nameMeaning:
    text: Literally “lion pan”.
    language: Afrikaans
    source: https://github.com/Vuizur/Wiktionary-Dictionaries/blob/master/Afrikaans-English%20Wiktionary%20dictionary.tsv

- id: silolweni
  name: Silolweni
  type: waterhole
  label: Waterhole, may be dry
  lat: -24.82469
  lon: 31.83436
  otherNames: [Siloweni]
