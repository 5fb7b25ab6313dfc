- id: stapelkop-dam
  name: Stapelkop Dam
  type: waterhole
  label: Dam
  lat: -23.59477
  lon: 31.25543
  nameMeaning:
    text: Appears to join stapel, “heap”, and kop, “head” or “hilltop”.
    language: Afrikaans
    source: https://github.com/freedict/fd-dictionaries/blob/master/afr-eng/afr-eng.tei

- id: mooiplaas-waterhole
  name: Mooiplaas Waterhole
  type: waterhole
  label: Waterhole
  lat: -23.54102
  lon: 31.44415
  nameMeaning:
    text: Literally “pretty farm”.
    language: Afrikaans
    source: https://github.com/Vuizur/Wiktionary-Dictionaries/blob/master/Afrikaans-English%20Wiktionary%20dictionary.tsv

- id: pioneer-dam
  name: Pioneer Dam
  type: waterhole
  label: Dam
  lat: -23.52389
  lon: 31.39252
  otherNames: [Pionier Dam]

- id: nshawu
  name: Nshawu
  type: waterhole
  label: Waterhole, may be dry
  lat: -23.51658
  lon: 31.48545
  otherNames: [Shawu, Nshawu Dam]

- id: bowkerskop-waterhole
  name: Bowkerskop Waterhole
  type: waterhole
  label: Waterhole
  lat: -23.49808
  lon: 31.40023
  nameMeaning:
    text: >-
      “Bowker's hill”, after Miles Bowker's hunting party of 1888.
    language: Afrikaans
    source: https://www.everand.com/article/578385298/History-Knp-History-Of-Camps

- id: frazersrus-waterhole
  name: Frazersrus Waterhole
  type: waterhole
  label: Waterhole
  lat: -23.48233
  lon: 31.31159
  nameMeaning:
    text: Literally “Frazer's rest”.
    language: Afrikaans
    source: https://github.com/freedict/fd-dictionaries/blob/master/afr-eng/afr-eng.tei

- id: shidlayengwenya-waterhole
  name: Shidlayengwenya Waterhole
  type: waterhole
  label: Waterhole, may be dry
  lat: -23.47892
  lon: 31.34574

- id: grysbok-waterhole
  name: Grysbok Waterhole
  type: waterhole
  label: Waterhole
  lat: -23.45168
  lon: 31.34761
  nameMeaning:
    text: After Sharpe's grysbok, a small, shy antelope that lives in this veld.
    language: Afrikaans
    source: https://www.krugerpark.co.za/Self_Drive_in_the_The_North-travel/explore-kruger-park-mopani-shingwedzi.html

- id: ntomeni-pan
  name: Ntomeni Pan
  type: waterhole
  label: Pan
  lat: -23.43738
  lon: 31.22001
  nameMeaning:
    text: Appears to mean “place of the jackalberry”, from ntoma, the name of that tree.
    language: Probably Tsonga
    source: https://singita.com/2021/10/the-road-names-of-singita-kruger-national-park/

- id: tihongonyeni-waterhole
  name: Tihongonyeni Waterhole
  type: waterhole
  label: Waterhole
  lat: -23.43694
  lon: 31.43556
  otherNames: [Tinhongonyeni]
  nameMeaning:
    text: “Place of the wildebeest”.
    language: Tsonga
    source: https://nandzana.co.za/2023/09/12/tropic-of-capricorn-s143/

- id: nwambu-pan
  name: N'wambu Pan
  type: waterhole
  label: Pan
  lat: -23.41543
  lon: 31.36682
  nameMeaning:
    text: The word is the name of a tree, the lowveld milkberry.
    language: Tsonga
    source: https://github.com/MrMaceke/Xitsonga-Web-maste/blob/master/Xitsonga-Web/open/data.json

- id: eendrag-waterhole
  name: Eendrag Waterhole
  type: waterhole
  label: Waterhole
  lat: -23.40415
  lon: 31.33285

- id: uitspan-waterhole
  name: Uitspan Waterhole
  type: waterhole
  label: Waterhole, may be dry
  lat: -23.39850
  lon: 31.27874
  nameMeaning:
    text: >-
      “Outspan”: a halt where transport riders unyoked their animals and rested.
    language: Afrikaans
    source: https://www.yumpu.com/en/document/view/60100800/pocket-guide-knp-final/93

- id: nwambu-waterhole
  name: N'wambu Waterhole
  type: waterhole
  label: Waterhole
  lat: -23.37003
  lon: 31.31983
  nameMeaning:
    text: The word is the name of a tree, the lowveld milkberry.
    language: Tsonga
    source: https://github.com/MrMaceke/Xitsonga-Web-maste/blob/master/Xitsonga-Web/open/data.json

- id: grootvlei-dam
  name: Grootvlei Dam
  type: waterhole
  label: Dam
  lat: -23.34488
  lon: 31.51571
  nameMeaning:
    text: Literally “big marsh”.
    language: Afrikaans
    source: https://github.com/Vuizur/Wiktionary-Dictionaries/blob/master/Afrikaans-English%20Wiktionary%20dictionary.tsv

- id: olifantsbad-pan
  name: Olifantsbad Pan
  type: waterhole
  label: Pan
  lat: -23.32901
  lon: 31.32891
  nameMeaning:
    text: >-
      “Elephant's bath”.
    language: Afrikaans
    source: https://www.krugerpark.co.za/Self_Drive_in_the_The_North-travel/explore-kruger-park-mopani-shingwedzi.html

- id: voetpad-waterhole
  name: Voetpad Waterhole
  type: waterhole
  label: Waterhole
  lat: -23.30377
  lon: 31.52630
  nameMeaning:
    text: >-
      “Footpath”, after an old path that led over the Mozambican border here.
    language: Afrikaans
    source: https://www.yumpu.com/en/document/view/60100800/pocket-guide-knp-final/93
