- id: sonop-waterhole
  name: Sonop Waterhole
  type: waterhole
  label: Waterhole, may be dry
  lat: -24.44492
  lon: 31.92973
  nameMeaning:
    text: The word means “sunrise”.
    language: Afrikaans
    source: https://github.com/Vuizur/Wiktionary-Dictionaries/blob/master/Afrikaans-English%20Wiktionary%20dictionary.tsv

- id: shishangani-waterhole
  name: Shishangani Waterhole
  type: waterhole
  label: Waterhole, may be dry
  lat: -24.44234
  lon: 31.88946
  nameMeaning:
    text: >-
      After the Shishangani stream. The word refers to a rite for success, such as adding a stone to
      a roadside cairn before a journey into unknown country.
    language: Tsonga
    source: http://www.thekruger.com/satara/satara4.htm

- id: shibotwana-waterhole
  name: Shibotwana Waterhole
  type: waterhole
  label: Waterhole
  lat: -24.39275
  lon: 31.84639

- id: nsasane-waterhole
  name: Nsasane Waterhole
  type: waterhole
  label: Waterhole, may be dry
  lat: -24.39206
  lon: 31.90635
  nameMeaning:
    text: The word is a name for the umbrella thorn.
    language: Tsonga
    source: https://treesa.org/vachellia-tortilis

- id: nsemani-dam
  name: Nsemani Dam
  type: waterhole
  label: Dam
  lat: -24.39057
  lon: 31.71375

- id: gudzani-dam
  name: Gudzani Dam
  type: waterhole
  label: Dam
  lat: -24.36763
  lon: 31.92574

- id: girivana-waterhole
  name: Girivana Waterhole
  type: waterhole
  label: Waterhole
  lat: -24.35957
  lon: 31.69183

- id: witpens-waterhole
  name: Witpens Waterhole
  type: waterhole
  label: Waterhole
  lat: -24.32793
  lon: 31.75098

- id: leeubron-waterhole
  name: Leeubron Waterhole
  type: waterhole
  label: Waterhole, may be dry
  lat: -24.32406
  lon: 31.57721
  nameMeaning:
    text: Literally “lion spring”.
    language: Afrikaans
    source: https://github.com/freedict/fd-dictionaries/blob/master/afr-eng/afr-eng.tei

- id: mavumbye-waterhole
  name: Mavumbye Waterhole
  type: waterhole
  label: Waterhole, may be dry
  lat: -24.29984
  lon: 31.79029

- id: piet-grobler-dam
  name: Piet Grobler Dam
  type: waterhole
  label: Dam
  lat: -24.23208
  lon: 31.63412
  nameMeaning:
    text: Piet Grobler was the Minister of Lands who introduced the National Parks Act of 1926.
    language: Afrikaans
    source: https://www.krugerpark.co.za/kruger-park-history-kruger-memorial.html

- id: ngotso-south-waterhole
  name: Ngotso South Waterhole
  type: waterhole
  label: Waterhole
  lat: -24.20762
  lon: 31.71965

- id: nyamarhi-waterhole
  name: Nyamarhi Waterhole
  type: waterhole
  label: Waterhole
  lat: -24.16759
  lon: 31.71883

- id: ngotso-north-waterhole
  name: Ngotso North Waterhole
  type: waterhole
  label: Waterhole
  lat: -24.12878
  lon: 31.70575

- id: bangu-waterhole
  name: Bangu Waterhole
  type: waterhole
  label: Waterhole
  lat: -24.10945
  lon: 31.82033

- id: goedgegun-waterhole
  name: Goedgegun Waterhole
  type: waterhole
  label: Waterhole, may be dry
  lat: -24.10911
  lon: 31.67135

- id: ngotso-weir
  name: Ngotso Weir
  type: waterhole
  label: Former weir
  lat: -24.10367
  lon: 31.72110
