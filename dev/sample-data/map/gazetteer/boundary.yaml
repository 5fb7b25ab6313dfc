# Clockwise legs of the outline. A leg with a name follows that river; the others are straight.
- route: >-
    Crooks' Corner, Border at Pafuri, Border at Shingwedzi Poort, Border at Shibavantsengele, Border
    at Shilowa, Border at Giriyondo, Border at Makhadzi, Border at Longwe, Olifants Gorge, Border at
    Bangu, Border at Mbatsane, Border at N'wanetsi, Border at Lindanda, Sabie Gorge, Border at
    Komatipoort, Komati confluence
- name: Crocodile River
  route: Komati confluence, Nsikazi confluence
- name: Nsikazi
  route: Nsikazi confluence, Nsikazi at Numbi
- route: Nsikazi at Numbi, Fence at Mestel, Sabie at Albasini
- name: Sabie River
  route: Sabie at Albasini, Sabie at Tinga
- route: >-
    Sabie at Tinga, Fence at Toulon, Fence at Mala Mala, Fence at Hoyo Hoyo, Fence at Manyeleti,
    Fence at Andover, Fence at Rabelais, Fence at Orpen, Fence at Maroela, Fence at Kempiana, Fence
    at Ngala, Fence at Timbavati, Fence at Umbabat south, Fence at Umbabat north, Klaserie
    confluence
- name: Olifants River
  route: Klaserie confluence, Olifants at Mamba Weir
- route: Olifants at Mamba Weir, Fence at Foskor, Fence at Phalaborwa, Klein Letaba confluence
- name: Klein Letaba
  route: Klein Letaba confluence, Klein Letaba at Mahlangeni north
- route: >-
    Klein Letaba at Mahlangeni north, Fence at Shangoni, Fence at Punda Maria Gate, Luvuvhu at
    Mhinga
- name: Luvuvhu River
  route: Luvuvhu at Mhinga, Mutale confluence
- route: Mutale confluence, Fence at Pafuri Gate, Fence at Mabiligwe, Bubi confluence
- name: Limpopo River
  route: Bubi confluence, Crooks' Corner
