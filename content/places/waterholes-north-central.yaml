- id: sable-dam
  name: Sable Dam
  type: waterhole
  label: Dam
  lat: -23.93784
  lon: 31.23630

- id: nhlanganini-dam
  name: Nhlanganini Dam
  type: waterhole
  label: Dam
  lat: -23.93330
  lon: 31.49514
  nameMeaning:
    text: >-
      “At the reeds”, after the Nhlanganini River.
    language: Tsonga
    source: http://www.thekruger.com/letaba/letaba2.htm

- id: erfplaas-waterhole
  name: Erfplaas Waterhole
  type: waterhole
  label: Waterhole
  lat: -23.92404
  lon: 31.32228

- id: rhidonda-pan
  name: Rhidonda Pan
  type: waterhole
  label: Pan
  lat: -23.91287
  lon: 31.43196

- id: marhumbyeni-waterhole
  name: Marhumbyeni Waterhole
  type: waterhole
  label: Waterhole, may be dry
  lat: -23.89985
  lon: 31.37454

- id: nwanetsi-waterhole
  name: N'wanetsi Waterhole
  type: waterhole
  label: Waterhole
  lat: -23.87318
  lon: 31.41665

- id: shivhulani-waterhole
  name: Shivhulani Waterhole
  type: waterhole
  label: Waterhole, may be dry
  lat: -23.86938
  lon: 31.31511

- id: ngwenyeni-waterhole
  name: Ngwenyeni Waterhole
  type: waterhole
  label: Waterhole
  lat: -23.85790
  lon: 31.23940
  nameMeaning:
    text: Appears to mean “place of the crocodile”, from ngwenya, a crocodile.
    language: Probably Tsonga
    source: https://github.com/MrMaceke/Xitsonga-Web-maste/blob/master/Xitsonga-Web/open/data.json

- id: engelhard-dam
  name: Engelhard Dam
  type: waterhole
  label: Dam
  lat: -23.83712
  lon: 31.63766
  nameMeaning:
    text: After Charles Engelhard, the American who chaired the Rand Mines group.
    language: English
    source: https://www.krugerpark.co.za/Self_Drive_around_Mopaniveld-travel/explore-kruger-park-engelhard-dam.html

- id: nandzana-waterhole
  name: Nandzana Waterhole
  type: waterhole
  label: Waterhole
  lat: -23.83277
  lon: 31.28941
  nameMeaning:
    text: The word means “caracal”.
    language: Tsonga
    source: https://github.com/MrMaceke/Xitsonga-Web-maste/blob/master/Xitsonga-Web/open/data.json

- id: mingerhout-dam
  name: Mingerhout Dam
  type: waterhole
  label: Former dam
  lat: -23.76072
  lon: 31.49905
  nameMeaning:
    text: The matumi, a tall tree.
    language: Afrikaans
    source: https://treesa.org/breonadia-salicina
  history:
    text: >-
      SANParks announced that the dam would be demolished early in 2021, with the help of the
      defence force, and the site rehabilitated.
    source: https://atcnews.org/2021/01/14/travelcomments-com-kruger-national-park-the-mingerhout-dam-near-letaba-rest-camp-will-get-demolished/

- id: malopenyana-waterhole
  name: Malopenyana Waterhole
  type: waterhole
  label: Waterhole
  lat: -23.71639
  lon: 31.54224

- id: middelvlei-waterhole
  name: Middelvlei Waterhole
  type: waterhole
  label: Waterhole, may be dry
  lat: -23.67713
  lon: 31.54300
  nameMeaning:
    text: Literally “middle marsh”.
    language: Afrikaans
    source: https://github.com/Vuizur/Wiktionary-Dictionaries/blob/master/Afrikaans-English%20Wiktionary%20dictionary.tsv

- id: tsale-waterhole
  name: Tsale Waterhole
  type: waterhole
  label: Waterhole
  lat: -23.66011
  lon: 31.36571

- id: klein-nshawu-waterhole
  name: Klein Nshawu Waterhole
  type: waterhole
  label: Waterhole
  lat: -23.63954
  lon: 31.48739
  nameMeaning:
    text: >-
      “Little Nshawu”, to tell it from the Nshawu pans farther east.
    language: Afrikaans
    source: http://www.thekruger.com/mopani/buffalokill6lions.htm
