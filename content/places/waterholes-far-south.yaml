- id: matjulu-dam
  name: Matjulu Dam
  type: waterhole
  label: Dam
  lat: -25.42546
  lon: 31.45126
  otherNames: [Berg-en-Dal Dam]
  accessNote: Seen from inside Berg-en-Dal camp.
  nameMeaning:
    text: >-
      “Place of the Zulas”, after the Matjulu stream, which runs into the Crocodile River.
    language: Sotho
    source: http://anyflip.com/mand/ihlg/basic/51-99

- id: matjulu-waterhole
  name: Matjulu Waterhole
  type: waterhole
  label: Waterhole
  lat: -25.40278
  lon: 31.43657
  nameMeaning:
    text: >-
      “Place of the Zulas”, after the Matjulu stream, which runs into the Crocodile River.
    language: Sotho
    source: http://anyflip.com/mand/ihlg/basic/51-99

- id: james-waterhole
  name: James Waterhole
  type: waterhole
  label: Waterhole, may be dry
  lat: -25.36638
  lon: 31.57748

- id: ampie-se-boorgat
  name: Ampie se Boorgat
  type: waterhole
  label: Waterhole
  lat: -25.35586
  lon: 31.52686

- id: gezantfombi-dam
  name: Gezantfombi Dam
  type: waterhole
  label: Dam
  lat: -25.33318
  lon: 31.87830
  nameMeaning:
    text: >-
      “Where the young women bathe”.
    language: Swati
    source: https://www.krugerpark.co.za/Self_Drive_in_the_South_East-travel/explore-kruger-park-crocodile-bridge-lower-sabie.html

- id: renosterpan
  name: Renosterpan
  type: waterhole
  label: Pan
  lat: -25.32329
  lon: 31.51075

- id: biyamiti-weir
  name: Biyamiti Weir
  type: waterhole
  label: Weir
  lat: -25.27936
  lon: 31.62247
  nameMeaning:
    text: >-
      After the Biyamiti River. One reading is “a fence of sharpened wooden stakes”, but the
      translation is uncertain.
    language: Tsonga
    source: https://bushsnob.com/tag/biyamiti-bush-camp

- id: gomondwane-waterhole
  name: Gomondwane Waterhole
  type: waterhole
  label: Waterhole
  lat: -25.25485
  lon: 31.84600
  history:
    text: >-
      In 1725 François de Cuiper led a Dutch East India Company party inland from Delagoa Bay to
      look for gold. They are thought to be the first Europeans to come this way. The people living
      at Gomondwane attacked them, and they retreated to the coast.
    source: https://www.bushveldterrace.co.za/humans-in-the-kruger-national-park-part-1/

- id: voortrekker-waterhole
  name: Voortrekker Waterhole
  type: waterhole
  label: Waterhole
  lat: -25.25246
  lon: 31.46635
  nameMeaning:
    text: >-
      “Pioneer”, literally one who treks ahead. The Voortrekkers left the Cape Colony for the
      interior in the 1830s and 1840s.
    language: Afrikaans
    source: https://www.artefacts.co.za/main/Buildings/style_det.php?styleid=379

- id: nhlanganzwani-waterhole
  name: Nhlanganzwani Waterhole
  type: waterhole
  label: Waterhole, may be dry
  lat: -25.23373
  lon: 31.97418

- id: komapiti-waterhole
  name: Komapiti Waterhole
  type: waterhole
  label: Waterhole
  lat: -25.22018
  lon: 31.39607

- id: duke-waterhole
  name: Duke Waterhole
  type: waterhole
  label: Waterhole, may be dry
  lat: -25.21419
  lon: 31.92425
  otherNames: [Duke's Waterhole]
  nameMeaning:
    text: After Thomas Duke, one of the reserve's early rangers.
    language: English
    source: https://southafrica.co.za/kruger-national-park-heritage-site-shops-windmills.html

- id: muhlambamadvube-waterhole
  name: Muhlambamadvube Waterhole
  type: waterhole
  label: Waterhole
  lat: -25.20571
  lon: 31.59138

- id: mpondo-dam
  name: Mpondo Dam
  type: waterhole
  label: Dam
  lat: -25.20337
  lon: 31.71933

- id: kwaggaspan
  name: Kwaggaspan
  type: waterhole
  label: Pan
  lat: -25.14503
  lon: 31.55869
  nameMeaning:
    text: Literally “zebra's pan”. Kwagga is a word for living zebras as well as the extinct quagga.
    language: Afrikaans
    source: http://kwagga.de/zebra/quagga_e.htm

- id: shitlhave-dam
  name: Shitlhave Dam
  type: waterhole
  label: Dam
  lat: -25.14451
  lon: 31.32444
  otherNames: [Xitlhave]
  nameMeaning:
    text: >-
      After Sergeant Jafuta Shitlhave, one of the first rangers whom Stevenson-Hamilton appointed.
    language: Probably Tsonga
    source: https://www.krugerpark.co.za/Self_Drive_in_the_South_West-travel/explore-kruger-park-numbi-gate-skukuza.html
