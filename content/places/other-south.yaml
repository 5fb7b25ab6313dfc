- id: malelane-bridge
  name: Malelane Bridge
  type: other
  label: Bridge
  lat: -25.46051
  lon: 31.53486
  nameMeaning:
    text: >-
      Disputed. One account traces it to the Malalane regiment of King Mswati II, which guarded the
      Crocodile River crossing; another to emlalani, “place of the lala palms”.
    language: Swati
    source: http://www.sanparks.org/forums/viewtopic.php?p=506939

- id: lwakahle-crossing
  name: Lwakahle Crossing
  type: other
  label: River crossing
  lat: -25.37677
  lon: 31.70593

- id: crocodile-river-causeway
  name: Crocodile River Causeway
  type: other
  label: Bridge
  lat: -25.36213
  lon: 31.89368

- id: mlambane-bridge
  name: Mlambane Bridge
  type: other
  label: Bridge
  lat: -25.35644
  lon: 31.51467

- id: fihlamanzi
  name: Fihlamanzi
  type: other
  label: Historical marker
  lat: -25.33559
  lon: 31.58085
  otherNames: [Glen Leary]
  nameMeaning:
    text: Appears to join fihla, “hide”, and amanzi, “water”.
    language: Probably Zulu
    source: https://github.com/Vuizur/Wiktionary-Dictionaries/blob/master/Zulu-English%20Wiktionary%20dictionary.tsv

- id: vurhami-bridge
  name: Vurhami Bridge
  type: other
  label: Bridge
  lat: -25.33458
  lon: 31.87978

- id: mitomeni-dam
  name: Mitomeni Dam
  type: other
  label: Historical marker
  lat: -25.25059
  lon: 31.46658
  nameMeaning:
    text: >-
      “Place of the jackalberry trees”, after the Mitomeni stream.
    language: Probably Tsonga
    source: http://pathfinda.com/en/routes/national-parks/kruger-national-park-top-10-drives/drive-6

- id: biyamiti-bridge
  name: Biyamiti Bridge
  type: other
  label: Bridge
  lat: -25.22482
  lon: 31.57767
  nameMeaning:
    text: >-
      After the Biyamiti River. One reading is “a fence of sharpened wooden stakes”, but the
      translation is uncertain.
    language: Tsonga
    source: https://bushsnob.com/tag/biyamiti-bush-camp

- id: nhlowa-crossing
  name: Nhlowa Crossing
  type: other
  label: River crossing
  lat: -25.21551
  lon: 31.95540
  nameMeaning:
    text: >-
      Fresh marula juice. The name may recall the days when people gathered the fruit on these
      plains.
    language: Tsonga
    source: https://www.krugerpark.co.za/Self_Drive_in_the_South_East-travel/explore-kruger-park-nhlowa-road.html

- id: lower-sabie-causeway
  name: Lower Sabie Causeway
  type: other
  label: Bridge
  lat: -25.12120
  lon: 31.92469
  nameMeaning:
    text: >-
      After the Sabie River, whose crocodiles and slippery rocks made it dangerous to ford. The
      origin is disputed: either the Swati sabisa, given as “frightening” or “be careful”, or a
      Tsonga name meaning “fearsome river”.
    language: Swati or Tsonga
    source: https://4x4afrika.com/2023/05/03/lovely-lower-sabie/

- id: lubyelubye-bridge
  name: Lubyelubye Bridge
  type: other
  label: Bridge
  lat: -25.10097
  lon: 31.88516

- id: msimuku-crossing
  name: Msimuku Crossing
  type: other
  label: River crossing
  lat: -25.05226
  lon: 31.57481
  otherNames: [Msimuki]
  nameMeaning:
    text: Someone who cannot speak. The stream probably owes its name to an incident long ago.
    language: Language unconfirmed
    source: http://www.thekruger.com/satara/satara6.htm

- id: mtshawu-crossing
  name: Mtshawu Crossing
  type: other
  label: River crossing
  lat: -25.02915
  lon: 31.30345
  history:
    text: >-
      The road here is named Doispane, after a spot on this stream where ranger Harry Wolhuter used
      to camp. Doispane Mongwe once lived there; his name came from the English “dustbin”.
    source: https://www.everand.com/article/689366784/Knp-History-History-Of-Gates

- id: mafunyana-crossing
  name: Mafunyana Crossing
  type: other
  label: River crossing
  lat: -24.99416
  lon: 31.52217
  nameMeaning:
    text: >-
      “Greedy eater”. The stream carries a nickname of L. B. Steyn, a warden of the park.
    language: Probably Tsonga
    source: http://www.thekruger.com/skukuza/skukuza3.htm

- id: sabie-low-water-bridge
  name: Sabie Low-water Bridge
  type: other
  label: Bridge
  lat: -24.99079
  lon: 31.60173
  nameMeaning:
    text: >-
      After the Sabie River, whose crocodiles and slippery rocks made it dangerous to ford. The
      origin is disputed: either the Swati sabisa, given as “frightening” or “be careful”, or a
      Tsonga name meaning “fearsome river”.
    language: Swati or Tsonga
    source: https://4x4afrika.com/2023/05/03/lovely-lower-sabie/

- id: skukuza-golf-course
  name: Skukuza Golf Course
  type: other
  label: Golf course
  lat: -24.98460
  lon: 31.57735

- id: sand-river-bridge
  name: Sand River Bridge
  type: other
  label: Bridge
  lat: -24.96765
  lon: 31.62558

- id: sabie-high-water-bridge
  name: Sabie High-water Bridge
  type: other
  label: Bridge
  lat: -24.95575
  lon: 31.71733
  otherNames: [H12 Bridge]
  nameMeaning:
    text: >-
      After the Sabie River, whose crocodiles and slippery rocks made it dangerous to ford. The
      origin is disputed: either the Swati sabisa, given as “frightening” or “be careful”, or a
      Tsonga name meaning “fearsome river”.
    language: Swati or Tsonga
    source: https://4x4afrika.com/2023/05/03/lovely-lower-sabie/

- id: mutlumuvi-bridge
  name: Mutlumuvi Bridge
  type: other
  label: Bridge
  lat: -24.94237
  lon: 31.67753

- id: nwatindlopfu-crossing
  name: N'watindlopfu Crossing
  type: other
  label: River crossing
  lat: -24.90315
  lon: 31.75149

- id: nwaswitsontso-bridge
  name: N'waswitsontso Bridge
  type: other
  label: Bridge
  lat: -24.79431
  lon: 31.86434
  nameMeaning:
    text: Said to describe a river that flows beneath its sand.
    language: Probably Tsonga
    source: https://www.thekruger.com/directoryolifants.htm

- id: ripape-crossing
  name: Ripape Crossing
  type: other
  label: River crossing
  lat: -24.75683
  lon: 31.69740

- id: southernmost-baobab
  name: Southernmost Baobab
  type: other
  label: Notable tree
  lat: -24.61769
  lon: 31.78545

- id: sweni-bridge
  name: Sweni Bridge
  type: other
  label: Bridge
  lat: -24.48020
  lon: 31.78026
  nameMeaning:
    text: After the Sweni River, whose name is said to mean “to shut the eyes tight”.
    language: Probably Tsonga
    source: http://www.thekruger.com/satara/satara3.htm

- id: nwanetsi-bridge
  name: N'wanetsi Bridge
  type: other
  label: Bridge
  lat: -24.41976
  lon: 31.78361
  nameMeaning:
    text: >-
      After the N'wanetsi River. The meaning is uncertain, but some link it to n'wetsi-n'wetsi,
      “shimmering”.
    language: Tsonga
    source: https://singita.com/2021/10/the-road-names-of-singita-kruger-national-park/

- id: mapetane-crossing
  name: Mapetane Crossing
  type: other
  label: River crossing
  lat: -24.26591
  lon: 31.73036
  nameMeaning:
    text: Said to describe a person who lands others in trouble.
    language: Language unconfirmed
    source: http://www.thekruger.com/satara/satara1.htm
