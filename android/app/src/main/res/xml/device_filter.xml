<?xml version="1.0" encoding="utf-8"?>
<!--
  Devices for which Android offers to open the app. The tool maker's IDs are unknown, so this matches
  USB serial devices in general. IDs are decimal.
-->
<resources>
    <!-- Any device with a CDC-ACM interface -->
    <usb-device class="2" subclass="2" />

    <!-- FTDI FT232R, FT2232H, FT4232H, FT232H and FT-X -->
    <usb-device vendor-id="1027" product-id="24577" />
    <usb-device vendor-id="1027" product-id="24592" />
    <usb-device vendor-id="1027" product-id="24593" />
    <usb-device vendor-id="1027" product-id="24596" />
    <usb-device vendor-id="1027" product-id="24597" />

    <!-- Silicon Labs CP210x -->
    <usb-device vendor-id="4292" product-id="60000" />
    <usb-device vendor-id="4292" product-id="60016" />
    <usb-device vendor-id="4292" product-id="60017" />

    <!-- Prolific PL2303 -->
    <usb-device vendor-id="1659" product-id="8963" />
    <usb-device vendor-id="1659" product-id="9123" />
    <usb-device vendor-id="1659" product-id="9139" />
    <usb-device vendor-id="1659" product-id="9155" />
    <usb-device vendor-id="1659" product-id="9171" />
    <usb-device vendor-id="1659" product-id="9187" />
    <usb-device vendor-id="1659" product-id="9203" />

    <!-- WCH CH341A and CH340 -->
    <usb-device vendor-id="6790" product-id="21795" />
    <usb-device vendor-id="6790" product-id="29987" />
</resources>
